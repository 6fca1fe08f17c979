import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TRY_ON_STAGES, type TryOnStage } from '#contract';
import { colors, radius, space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

type Props = { /** Null while the job waits its turn. */ stage: TryOnStage | null; isReconnecting: boolean };

export function JobProgress({ stage, isReconnecting }: Props) {
  const { t } = useTranslation('tryOn');
  const steps = TRY_ON_STAGES.length;
  const step = stage ? TRY_ON_STAGES.indexOf(stage) + 1 : 0;
  const title = t(`job.${isReconnecting ? 'reconnecting' : (stage ?? 'queued')}`);

  return (
    <View style={styles.card}>
      <View style={styles.words} aria-live="polite">
        <AppText variant="label" style={styles.title}>
          {title}
        </AppText>
        {step > 0 && (
          <AppText variant="caption" color="muted">
            {t('job.step', { step, steps })}
          </AppText>
        )}
      </View>
      <ProgressBar label={title} value={(step + 0.5) / (steps + 1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as the button and cost line that it replaces, so nothing below it jumps.
  card: {
    minHeight: 76,
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.tile,
  },
  words: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
