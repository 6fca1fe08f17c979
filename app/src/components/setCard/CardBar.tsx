import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useCardLayout } from '../../hooks/useCardLayout';
import { colors, space, TEXT_SCALE } from '../../styles/theme';
import { AppText } from '../common/AppText';

type Props = { title: string; offset: SharedValue<number>; leading: ReactNode; trailing?: ReactNode };

const FADE_DISTANCE = 48;
// From the cover's lower edge to the name.
const NAME_DISTANCE = 72;

/** Floats on the cover, and turns into a plain header with the member's name as the card scrolls under it. */
export function CardBar({ title, offset, leading, trailing }: Props) {
  const { barHeight, statusBarHeight, collapseAt } = useCardLayout();

  const fill = useAnimatedStyle(() => ({
    opacity: interpolate(offset.get(), [collapseAt - FADE_DISTANCE, collapseAt], [0, 1], Extrapolation.CLAMP),
  }));

  const name = useAnimatedStyle(() => {
    const start = collapseAt + NAME_DISTANCE;
    const shown = interpolate(offset.get(), [start, start + FADE_DISTANCE / 2], [0, 1], Extrapolation.CLAMP);
    return { opacity: shown, transform: [{ translateY: (1 - shown) * space.md }] };
  });

  return (
    <View style={[styles.bar, { height: barHeight, paddingTop: statusBarHeight }]}>
      <View style={[styles.behindClock, { height: statusBarHeight }]} />
      <Animated.View style={[styles.fill, fill]} />
      {leading}
      <Animated.View aria-hidden style={[styles.name, name]}>
        <AppText variant="strong" numberOfLines={1} maxFontSizeMultiplier={TEXT_SCALE.box}>
          {title}
        </AppText>
      </Animated.View>
      {trailing}
    </View>
  );
}

const layer = { position: 'absolute', top: 0, left: 0, right: 0 } as const;

const styles = StyleSheet.create({
  bar: { ...layer, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  behindClock: { ...layer, backgroundColor: colors.page, opacity: 0.6 },
  fill: { ...layer, bottom: 0, backgroundColor: colors.page },
  name: { flex: 1 },
});
