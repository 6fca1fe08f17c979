import { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Comment, Member } from '#contract';
import { useComments, type ShownComment } from '../../hooks/useComments';
import { useMe } from '../../hooks/useMe';
import { loadNextPage } from '../../hooks/usePaged';
import { space } from '../../styles/theme';
import { EmptyState } from '../common/EmptyState';
import { QueryFallback } from '../common/QueryFallback';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';

type Props = {
  postId: string;
  draft: RefObject<string>;
  onOpenAuthor: (author: Member) => void;
  onAct: (comment: Comment) => void;
};

export function CommentThread({ postId, draft, onOpenAuthor, onAct }: Props) {
  const { t } = useTranslation('setCard');
  const me = useMe();
  const { items, query } = useComments(postId);
  const list = useRef<BottomSheetFlatListMethods>(null);
  const empty = (
    <EmptyState icon="chat-bubble-outline" title={t('comments.empty')} message={t('comments.emptyHint')} />
  );

  return (
    <>
      <BottomSheetFlatList
        ref={list}
        data={items}
        keyExtractor={({ id }: ShownComment) => id}
        renderItem={({ item }: { item: ShownComment }) => (
          <CommentRow
            comment={item}
            isOwn={item.userId === me.id}
            onOpenAuthor={() => onOpenAuthor(item.author)}
            onAct={() => onAct(item)}
          />
        )}
        ListEmptyComponent={query.data ? empty : <QueryFallback query={query} />}
        ListFooterComponent={query.hasNextPage ? <QueryFallback query={query} /> : null}
        onEndReached={() => loadNextPage(query)}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      <CommentComposer
        postId={postId}
        draft={draft}
        onSent={() => list.current?.scrollToOffset({ offset: 0 })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -space.lg },
  content: { flexGrow: 1 },
});
