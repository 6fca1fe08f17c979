import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Post } from '#contract';
import { colors, PORTRAIT, radius, space, TEXT_SCALE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { PostThumb } from './PostThumb';

type Props = { post: Post; blurred: boolean; onPress: () => void };

export function PostTile({ post, blurred, onPress }: Props) {
  const { t, i18n } = useTranslation('setCard');
  const { gallery, caption, likeCount } = post;

  return (
    <Touchable
      testID="post-tile"
      aria-label={`${caption ?? t(`gallery.name.${gallery}`)}, ${t('post.likes', { count: likeCount })}`}
      onPress={onPress}
      style={styles.tile}
    >
      <PostThumb post={post} blurred={blurred} />
      {likeCount > 0 && (
        <View style={styles.likes}>
          <Icon name="favorite" size={12} color="onDark" />
          <AppText variant="caption" color="onDark" maxFontSizeMultiplier={TEXT_SCALE.box}>
            {likeCount.toLocaleString(i18n.language)}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: PORTRAIT, overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.tile },
  likes: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.sm,
    backgroundColor: colors.veil,
  },
});
