import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { CropRegion } from '#contract';
import { useCropGestures } from '../../hooks/useCropGestures';
import { dragged, widestRegion, zoomOf } from '../../utils/cropRegion';
import { Picture } from '../common/Picture';

type Props = {
  url: string;
  /** The picture's width over its height. */
  aspect: number;
  frame: { width: number; height: number };
  region: SharedValue<CropRegion>;
};

const NUDGE = 0.2;
const MOVES = {
  up: { x: 0, y: -NUDGE },
  down: { x: 0, y: NUDGE },
  left: { x: -NUDGE, y: 0 },
  right: { x: NUDGE, y: 0 },
};
const MOVE_NAMES = Object.keys(MOVES) as (keyof typeof MOVES)[];

/** Shows `region` of a picture, and lets fingers move and zoom it. */
export function CropFrame({ url, aspect, frame, region }: Props) {
  const { t } = useTranslation('setCard');
  const gesture = useCropGestures(region, frame);
  const widest = widestRegion(aspect, frame.width / frame.height);
  const width = frame.width / widest.width;
  const height = frame.height / widest.height;

  const placed = useAnimatedStyle(() => {
    const { left, top } = region.get();
    const scale = zoomOf(region.get());
    return {
      transform: [{ translateX: -left * width * scale }, { translateY: -top * height * scale }, { scale }],
    };
  });

  function handleAction({ nativeEvent }: AccessibilityActionEvent) {
    const move = MOVE_NAMES.find((name) => name === nativeEvent.actionName);
    if (move) region.set(dragged(region.get(), MOVES[move]));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="crop-frame"
        collapsable={false}
        accessible
        aria-label={t('frame.hint')}
        accessibilityActions={MOVE_NAMES.map((name) => ({ name, label: t(`frame.move.${name}`) }))}
        onAccessibilityAction={handleAction}
        style={[styles.frame, frame]}
      >
        <Animated.View style={[styles.picture, { width, height }, placed]}>
          <Picture url={url} transition={0} style={StyleSheet.absoluteFill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', overflow: 'hidden' },
  picture: { position: 'absolute', transformOrigin: 'top left' },
});
