import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Comment, Member, Post } from '#contract';
import { useDeleteComment } from '../../hooks/useComments';
import { useMe } from '../../hooks/useMe';
import { useOpenMember } from '../../hooks/useOpenMember';
import { confirmDeletion } from '../../services/notices';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';
import { ReportSheet } from '../moderation/ReportSheet';
import { CommentThread } from './CommentThread';

type Props = { post: Post; visible: boolean; onClose: () => void };

export function CommentsSheet({ post, visible, onClose }: Props) {
  const { t } = useTranslation('setCard');
  const me = useMe();
  const openMember = useOpenMember();
  const deleteComment = useDeleteComment(post.id);
  const draft = useRef('');
  const [chosen, setChosen] = useState<Comment | null>(null);

  function handleOpenAuthor(author: Member) {
    onClose();
    openMember(author);
  }

  async function handleDelete(comment: Comment) {
    setChosen(null);
    if (await confirmDeletion(t('comments.deleteQuestion'))) deleteComment.mutate(comment.id);
  }

  const handleAct = (comment: Comment) =>
    comment.userId === me.id ? void handleDelete(comment) : setChosen(comment);

  return (
    <>
      <Sheet tall visible={visible} onClose={onClose} title={t('comments.title')}>
        <CommentThread postId={post.id} draft={draft} onOpenAuthor={handleOpenAuthor} onAct={handleAct} />
      </Sheet>
      <ReportSheet
        subject={chosen && { author: chosen.author, content: { target: 'comment', targetId: chosen.id } }}
        onClose={() => setChosen(null)}
      >
        {post.ownerId === me.id && (
          <OptionRow
            icon="delete-outline"
            title={t('comments.delete')}
            onPress={() => chosen && void handleDelete(chosen)}
          />
        )}
      </ReportSheet>
    </>
  );
}
