import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText';
import { BackHeader } from '../components/common/BackHeader';
import { QueryFallback } from '../components/common/QueryFallback';
import { Screen } from '../components/common/Screen';
import { ReportSheet } from '../components/moderation/ReportSheet';
import { CommentsSheet } from '../components/post/CommentsSheet';
import { OwnPostMenu } from '../components/post/OwnPostMenu';
import { PostActions } from '../components/post/PostActions';
import { PostHeader } from '../components/post/PostHeader';
import { PostPicture } from '../components/post/PostPicture';
import { PostPieces } from '../components/post/PostPieces';
import { useColumnWidth } from '../hooks/useColumnWidth';
import { useLike } from '../hooks/useLikes';
import { useMe } from '../hooks/useMe';
import { usePost } from '../hooks/usePosts';
import { space } from '../styles/theme';

// The header, the likes and a line of the caption stay in view with the picture.
const HEIGHT_AROUND_PICTURE = 140;

export function PostScreen({ route }: StaticScreenProps<{ id: string; open?: 'comments' }>) {
  const { id, open } = route.params;
  const navigation = useNavigation();
  const me = useMe();
  const { post, query } = usePost(id);
  const { like, toggle } = useLike(id);
  const [sheet, setSheet] = useState<'comments' | 'menu' | undefined>(open);

  const { top, bottom } = useSafeAreaInsets();
  const room = {
    width: useColumnWidth() - 2 * space.lg,
    height: useSafeAreaFrame().height - top - bottom - HEIGHT_AROUND_PICTURE,
  };

  if (!post) {
    return (
      <Screen header={<BackHeader />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const closeSheet = () => setSheet(undefined);

  return (
    <Screen header={<PostHeader post={post} onMore={() => setSheet('menu')} />}>
      <ScrollView contentContainerStyle={styles.content}>
        <PostPicture post={post} room={room} onDoubleTap={like} />
        <PostActions
          post={post}
          onToggleLike={toggle}
          onOpenLikers={() => navigation.dispatch(StackActions.push('Likers', { id }))}
          onOpenComments={() => setSheet('comments')}
        />
        {post.caption !== null && <AppText selectable>{post.caption}</AppText>}
        <PostPieces pieces={post.pieces} />
      </ScrollView>
      <CommentsSheet post={post} visible={sheet === 'comments'} onClose={closeSheet} />
      {post.ownerId === me.id ? (
        <OwnPostMenu post={post} visible={sheet === 'menu'} onClose={closeSheet} />
      ) : (
        <ReportSheet
          subject={
            sheet === 'menu' ? { author: post.owner, content: { target: 'post', targetId: id } } : null
          }
          onClose={closeSheet}
          onBlocked={() => navigation.dispatch(StackActions.popToTop())}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.xl },
});
