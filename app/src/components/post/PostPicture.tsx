import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import type { PostDetail } from '#contract';
import { colors, radius, space } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { PhotoTag } from '../common/PhotoTag';
import { Picture } from '../common/Picture';

type Props = { post: PostDetail; room: { width: number; height: number }; onDoubleTap: () => void };

const HEART_SIZE = 96;
const POP = { duration: 320, dampingRatio: 0.5 };
const TAP_SLACK = 12;

/** The whole picture, as large as `room` allows. */
export function PostPicture({ post, room, onDoubleTap }: Props) {
  const { t } = useTranslation(['setCard', 'tryOn']);
  const width = Math.min(room.width, room.height * post.aspect);
  const heart = useSharedValue({ x: 0, y: 0 });
  const bloom = useSharedValue(0);

  const doubleTap = Gesture.Tap()
    .withTestId('post-double-tap')
    .numberOfTaps(2)
    .maxDistance(TAP_SLACK)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      heart.set({ x: x - HEART_SIZE / 2, y: y - HEART_SIZE / 2 });
      bloom.set(0);
      bloom.set(withSequence(withSpring(1, POP), withDelay(150, withTiming(0, { duration: 180 }))));
      onDoubleTap();
    });

  const blooming = useAnimatedStyle(() => ({
    opacity: Math.min(bloom.get(), 1),
    transform: [{ translateX: heart.get().x }, { translateY: heart.get().y }, { scale: bloom.get() }],
  }));

  return (
    <GestureDetector gesture={doubleTap} touchAction="pan-y">
      <View collapsable={false} style={[styles.frame, { width, height: width / post.aspect }]}>
        {/* The tile's picture is already here, and shows until the large one arrives. */}
        <Picture
          url={post.mediaUrl}
          size="thumb"
          thumbhash={post.thumbhash}
          transition={0}
          style={StyleSheet.absoluteFill}
        />
        <Picture
          url={post.mediaUrl}
          label={t('post.label', { name: post.owner.displayName })}
          style={StyleSheet.absoluteFill}
        />
        {post.gallery === 'tryon' && <PhotoTag text={t('tryOn:look.aiLabel')} style={styles.tag} />}
        <Animated.View style={[styles.heart, blooming]}>
          {/* The light edge sets it off from clothes of any colour. */}
          <Icon name="favorite" size={HEART_SIZE} color="page" />
          <View style={styles.core}>
            <Icon name="favorite" size={HEART_SIZE - 14} color="danger" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.tile },
  tag: { bottom: space.sm, left: space.sm },
  core: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  heart: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
