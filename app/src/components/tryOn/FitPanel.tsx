import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_FIT, type Category, type Fit, type TryOnPiece } from '#contract';
import { useDismissKey } from '../../hooks/useDismissKey';
import { space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Pill } from '../common/Pill';
import { FitStepper } from './FitStepper';

type Props = { pieces: TryOnPiece[]; fit: Fit; onAdjust: (change: Partial<Fit>) => void; onDone: () => void };

/** Takes the place of the actions, so the whole picture stays in view while it is redrawn. */
export function FitPanel({ pieces, fit, onAdjust, onDone }: Props) {
  const { t } = useTranslation(['tryOn', 'common']);
  useDismissKey(true, onDone);

  const wears = (category: Category) => pieces.some((piece) => piece.category === category && !piece.skipped);
  const isOpen = fit.open ?? (wears('tops') || wears('dresses'));
  const isAdjusted = fit.ease !== 0 || fit.length !== 0 || fit.tucked || fit.open !== undefined;

  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <AppText variant="caption" color="muted" style={styles.grow}>
          {t('fit.free')}
        </AppText>
        {wears('tops') && (
          <Pill
            role="checkbox"
            icon={fit.tucked ? 'check-box' : 'check-box-outline-blank'}
            label={t('fit.tucked')}
            selected={fit.tucked}
            onPress={() => onAdjust({ tucked: !fit.tucked })}
          />
        )}
        {wears('outerwear') && (
          <Pill
            role="checkbox"
            icon={isOpen ? 'check-box' : 'check-box-outline-blank'}
            label={t('fit.open')}
            selected={isOpen}
            onPress={() => onAdjust({ open: !isOpen })}
          />
        )}
      </View>
      <FitStepper
        name={t('fit.ease')}
        less={t('fit.tighter')}
        more={t('fit.looser')}
        value={fit.ease}
        onChange={(ease) => onAdjust({ ease })}
      />
      <FitStepper
        name={t('fit.length')}
        less={t('fit.shorter')}
        more={t('fit.longer')}
        value={fit.length}
        onChange={(length) => onAdjust({ length })}
      />
      <View style={styles.row}>
        <Button
          variant="secondary"
          small
          label={t('fit.reset')}
          disabled={!isAdjusted}
          onPress={() => onAdjust({ ...DEFAULT_FIT, open: undefined })}
          style={styles.grow}
        />
        <Button small label={t('common:actions.done')} onPress={onDone} style={styles.grow} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as the actions that it replaces, so the picture keeps its size.
  panel: { gap: 6, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
});
