import { BlurView } from 'expo-blur';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, space } from '../../styles/theme';
import { PhotoTag } from './PhotoTag';

type Props = { text?: string };

const SWEEP = { duration: 1100, easing: Easing.inOut(Easing.quad) };

/** Blurs the photo beneath it and sweeps a line over it while the engine works. */
export function WorkingVeil({ text }: Props) {
  const place = useSharedValue(4);
  useEffect(() => place.set(withRepeat(withTiming(96, SWEEP), -1, true)), [place]);
  const sweep = useAnimatedStyle(() => ({ transform: [{ translateY: `${place.get()}%` }] }));

  return (
    <View style={styles.veil}>
      <BlurView intensity={24} tint="light" style={StyleSheet.absoluteFill} />
      <Animated.View style={[StyleSheet.absoluteFill, sweep]}>
        <View style={styles.line} />
      </Animated.View>
      {text !== undefined && <PhotoTag busy text={text} style={styles.tag} />}
    </View>
  );
}

const styles = StyleSheet.create({
  veil: { ...StyleSheet.absoluteFill, alignItems: 'center', pointerEvents: 'none' },
  line: {
    height: 2,
    backgroundColor: colors.accent,
    boxShadow: `0 0 14px 4px ${colors.accent}`,
  },
  tag: { bottom: space.sm, maxWidth: '92%' },
});
