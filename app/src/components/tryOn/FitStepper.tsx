import { StyleSheet, View } from 'react-native';
import { FIT_STEPS } from '#contract';
import { colors, radius, space } from '../../styles/theme';
import { Button } from '../common/Button';

type Props = { name: string; less: string; more: string; value: number; onChange: (value: number) => void };

const STEPS = Array.from({ length: 2 * FIT_STEPS + 1 }, (_, index) => index - FIT_STEPS);

export function FitStepper({ name, less, more, value, onChange }: Props) {
  return (
    <View style={styles.row}>
      <Button
        small
        variant="secondary"
        icon="remove"
        label={less}
        disabled={value <= -FIT_STEPS}
        onPress={() => onChange(value - 1)}
        style={styles.button}
      />
      <View
        accessible
        role="meter"
        aria-label={name}
        aria-valuemin={-FIT_STEPS}
        aria-valuemax={FIT_STEPS}
        aria-valuenow={value}
        style={styles.scale}
      >
        {STEPS.map((step) => (
          <View
            key={step}
            style={[styles.tick, step === 0 && styles.middle, step === value && styles.current]}
          />
        ))}
      </View>
      <Button
        small
        variant="secondary"
        icon="add"
        label={more}
        disabled={value >= FIT_STEPS}
        onPress={() => onChange(value + 1)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  button: { flex: 1, paddingHorizontal: space.xs },
  scale: { width: 76, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tick: { width: 6, height: 10, borderRadius: radius.round, backgroundColor: colors.divider },
  middle: { height: 16 },
  current: { height: 24, backgroundColor: colors.ink },
});
