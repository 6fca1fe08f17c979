import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChosenGarment } from '../../hooks/useChosenGarment';
import { useWardrobeNames } from '../../hooks/useWardrobeNames';
import { colors, radius, space, TOUCH_SIZE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Pill, PillRow } from '../common/Pill';
import { TypeSheet } from './TypeSheet';

type Props = { garment: ChosenGarment; disabled: boolean };

/** What was recognised, with the ways to correct it. */
export function Recognition({ garment: { choice, reading, isWorking, correct }, disabled }: Props) {
  const { t } = useTranslation('tryOn');
  const { pieceName } = useWardrobeNames();
  const [isCorrecting, setCorrecting] = useState(false);
  // Holds the line's place, so that Generate does not move just as it becomes ready.
  if (!choice || !reading)
    return (
      isWorking && (
        <View style={styles.line}>
          <View style={styles.placeholder} />
        </View>
      )
    );

  const { pieces, name, takes = [] } = reading;
  const canCorrect = choice.garmentSource === 'photo' && pieces.length === 1;

  return (
    <View style={disabled && styles.disabled}>
      {takes.length > 1 && (
        <View role="radiogroup" aria-label={t('garment.takeQuestion')}>
          <PillRow>
            {takes.map((take) => (
              <Pill
                key={take}
                label={t(`garment.take.${take}`)}
                selected={take === (choice.take ?? reading.take)}
                onPress={() => correct({ take, type: undefined })}
              />
            ))}
          </PillRow>
        </View>
      )}
      <View style={styles.line}>
        <Icon name="check-circle" size={18} color="muted" />
        <AppText variant="label" numberOfLines={2} aria-live="polite" style={styles.name}>
          {name ?? pieces.map(pieceName).join(' + ')}
        </AppText>
        {canCorrect && (
          <Button
            small
            variant="plain"
            label={t('garment.correct')}
            onPress={() => setCorrecting(true)}
            style={styles.correct}
          />
        )}
      </View>
      <TypeSheet
        visible={isCorrecting}
        current={pieces[0]?.type}
        onClose={() => setCorrecting(false)}
        onChoose={(type) => correct({ type })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: -space.xs,
  },
  disabled: { pointerEvents: 'none' },
  placeholder: { width: 132, height: 14, borderRadius: radius.round, backgroundColor: colors.tile },
  name: { flex: 1 },
  correct: { paddingRight: 0 },
});
