import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import type { Post } from '#contract';
import { space, TOUCH_SIZE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

type Props = { post: Post; onToggleLike: () => void; onOpenLikers: () => void; onOpenComments: () => void };

export function PostActions({
  post: { liked, likeCount, commentCount },
  onToggleLike,
  onOpenLikers,
  onOpenComments,
}: Props) {
  const { t } = useTranslation('setCard');
  const scale = useSharedValue(1);
  const beating = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const wasLiked = useRef(liked);
  useEffect(() => {
    if (liked && !wasLiked.current) {
      scale.set(
        withSequence(withTiming(1.3, { duration: 90 }), withSpring(1, { duration: 300, dampingRatio: 0.5 })),
      );
    }
    wasLiked.current = liked;
  }, [liked, scale]);

  return (
    <View style={styles.actions}>
      <View style={styles.likes}>
        <Animated.View style={beating}>
          <IconButton
            icon={liked ? 'favorite' : 'favorite-border'}
            color={liked ? 'danger' : 'ink'}
            label={t(liked ? 'post.unlike' : 'post.like')}
            onPress={onToggleLike}
          />
        </Animated.View>
        <Touchable onPress={onOpenLikers} style={styles.count}>
          <AppText variant="label">{t('post.likes', { count: likeCount })}</AppText>
        </Touchable>
      </View>
      <Touchable onPress={onOpenComments} style={styles.count}>
        <Icon name="chat-bubble-outline" size={22} />
        <AppText variant="label">{t('comments.count', { count: commentCount })}</AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  likes: { flexDirection: 'row', alignItems: 'center', marginLeft: -10 },
  count: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
