import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { TryOn } from '#contract';
import { useZoom, useZoomGestures, useZoomStyle } from '../../hooks/useZoom';
import { colors, radius, space, TOUCH_SIZE } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { PhotoTag } from '../common/PhotoTag';
import { Picture } from '../common/Picture';
import { Touchable } from '../common/Touchable';

type Props = {
  tryOn: TryOn;
  fit: 'cover' | 'contain';
  /** Moves the line out of the way. */ showsResult: boolean;
};

/** A look this new opens on the body photo and is then revealed. */
const FRESH_MS = 2 * 60_000;
const REVEAL = { duration: 650 };
const FLIP = { duration: 350 };
const LABEL_FADE = [0.7, 0.85];
const HANDLE_REACH = TOUCH_SIZE / 2 + space.sm;

/**
 * The result over the body photo, parted by a line that follows the finger. Both zoom as one; zoomed in, a drag
 * moves the picture unless it starts on the line. Tapping the handle flips between the two.
 */
export function BeforeAfter({
  tryOn: { resultUrl, beforeUrl, thumbhash, createdAt },
  fit,
  showsResult,
}: Props) {
  const { t } = useTranslation('tryOn');
  const zoom = useZoom();
  const { size, camera } = zoom;
  const { frame, onLayout, moveBy, gesture } = useZoomGestures(zoom);
  const afterZoom = useZoomStyle(zoom);
  const beforeZoom = useZoomStyle(zoom);
  const [isFresh] = useState(() => Date.now() - Date.parse(createdAt) < FRESH_MS);
  /** The share of the frame, from the left, that shows the body photo. */
  const split = useSharedValue(isFresh ? 1 : 0);
  const movesLine = useSharedValue(false);
  const isRevealed = useRef(false);

  function handleLoad() {
    if (!isRevealed.current) split.set(withTiming(0, REVEAL));
    isRevealed.current = true;
  }

  useEffect(() => {
    if (showsResult) split.set(withTiming(0, FLIP));
  }, [showsResult, split]);

  const hasBefore = beforeUrl !== null;
  const drag = Gesture.Pan()
    .minDistance(4)
    .onBegin(({ x }) => {
      const isOnLine = Math.abs(x - split.get() * size.get().width) < 2 * HANDLE_REACH;
      movesLine.set(hasBefore && (isOnLine || camera.get().scale === 1));
    })
    .onChange(({ x, changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) movesLine.set(false);
      if (movesLine.get()) split.set(clamp(x / size.get().width, 0, 1));
      else moveBy(changeX, changeY);
    });

  // In whole points: at fractions, Chromium leaves traces of the line on the picture.
  const hidden = useDerivedValue(() => Math.round((1 - split.get()) * size.get().width));
  // The window slides one way and its content the other, so the body photo stays put without a new layout.
  const windowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -hidden.get() }] }));
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: hidden.get() }] }));
  const labelStyle = useAnimatedStyle(() => ({ opacity: interpolate(split.get(), LABEL_FADE, [1, 0]) }));
  const handleStyle = useAnimatedStyle(() => {
    const { width } = size.get();
    return { transform: [{ translateX: clamp(split.get() * width, HANDLE_REACH, width - HANDLE_REACH) }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(gesture, drag)}>
      <View ref={frame} onLayout={onLayout} testID="look" style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, afterZoom]}>
          {/* An older look's small copy is at hand already, and offline it may be the only one. */}
          {!isFresh && (
            <Picture
              url={resultUrl}
              size="thumb"
              thumbhash={thumbhash}
              fit={fit}
              style={StyleSheet.absoluteFill}
            />
          )}
          <Picture
            url={resultUrl}
            label={t('look.picture')}
            fit={fit}
            recyclingKey={null}
            transition={0}
            onLoad={handleLoad}
            style={styles.layer}
          />
        </Animated.View>
        <Animated.View style={[styles.afterLabel, labelStyle]}>
          <PhotoTag text={t('look.aiLabel')} style={styles.afterTag} />
        </Animated.View>
        {hasBefore && (
          <>
            <Animated.View testID="before" style={[styles.window, windowStyle]}>
              <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
                <Animated.View style={[StyleSheet.absoluteFill, beforeZoom]}>
                  <Picture url={beforeUrl} fit={fit} transition={0} style={styles.layer} />
                </Animated.View>
                <PhotoTag text={t('look.before')} style={styles.beforeTag} />
              </Animated.View>
              <View style={styles.line} />
            </Animated.View>
            <Animated.View style={[styles.handlePlace, handleStyle]}>
              <Touchable
                aria-label={t('look.flip')}
                onPress={() => split.set(withTiming(split.get() < 0.5 ? 1 : 0, FLIP))}
                style={styles.handle}
              >
                <Icon name="swap-horiz" />
              </Touchable>
            </Animated.View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  layer: { flex: 1 },
  window: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  line: { position: 'absolute', top: 0, bottom: 0, right: 0, width: 2, backgroundColor: colors.page },
  beforeTag: { top: space.sm, left: space.sm },
  afterLabel: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  afterTag: { top: space.sm, right: space.sm },
  handlePlace: { position: 'absolute', top: '66%', left: -TOUCH_SIZE / 2 },
  handle: { padding: 10, borderRadius: radius.round, backgroundColor: colors.page },
});
