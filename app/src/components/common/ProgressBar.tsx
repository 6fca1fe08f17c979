import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, radius } from '../../styles/theme';

type Props = { /** From 0 to 1. */ value: number; label: string };

export function ProgressBar({ value, label }: Props) {
  const percent = Math.round(value * 100);
  const fill = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`, { duration: 300 }) }), [percent]);

  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.accentSoft },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.accent },
});
