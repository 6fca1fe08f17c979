import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import type { Comment } from '#contract';
import { api, idempotent } from '../services/api';
import { socialKeys } from '../services/socialKeys';
import { editPost } from './postCache';
import { useMe } from './useMe';
import { editPages, usePaged } from './usePaged';
import { postPath } from './usePosts';
import { useRefetchOnFocus } from './useRefetchOnFocus';

/** `key` stays the same when a comment is sent again after a failure, so it cannot appear twice. */
export type CommentDraft = { text: string; key: string };

export type ShownComment = Comment & { isPending?: boolean };

function useCommentCache(postId: string) {
  const client = useQueryClient();
  const queryKey = socialKeys.comments(postId);
  return {
    async edit(change: (comments: Comment[], page: number) => Comment[], added: number) {
      await client.cancelQueries({ queryKey });
      client.setQueryData(queryKey, editPages(change));
      editPost(client, postId, ({ commentCount }) => ({ commentCount: commentCount + added }));
    },
    refresh() {
      for (const key of [queryKey, socialKeys.post(postId), socialKeys.activity]) {
        void client.invalidateQueries({ queryKey: key });
      }
    },
  };
}

/** Newest first, led by the member's own that are still on their way. */
export function useComments(postId: string) {
  const me = useMe();
  const queryKey = socialKeys.comments(postId);
  const { items, query } = usePaged<Comment>(queryKey, `${postPath(postId)}/comments`, { persist: false });
  useRefetchOnFocus(query.refetch);

  const pending = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: ({ state }): ShownComment => {
      const { text, key } = state.variables as CommentDraft;
      const createdAt = new Date(state.submittedAt).toISOString();
      return { id: key, postId, userId: me.id, author: me, text, createdAt, isPending: true };
    },
  });
  return { items: [...pending.reverse(), ...items] as ShownComment[], query };
}

export function useAddComment(postId: string, onFailed: (draft: CommentDraft) => void) {
  const cache = useCommentCache(postId);
  return useMutation({
    mutationKey: socialKeys.comments(postId),
    // One at a time, so they arrive in the order written.
    scope: { id: `comments.${postId}` },
    mutationFn: ({ text, key }: CommentDraft) =>
      api.post<Comment>(`${postPath(postId)}/comments`, { text }, idempotent(key)),
    onSuccess: async (comment) => {
      await cache.edit(
        (comments, page) => [
          ...(page === 0 ? [comment] : []),
          ...comments.filter(({ id }) => id !== comment.id),
        ],
        1,
      );
      cache.refresh();
    },
    onError: (_error, draft) => onFailed(draft),
  });
}

export function useDeleteComment(postId: string) {
  const cache = useCommentCache(postId);
  return useMutation({
    mutationFn: (id: string) => api.delete(`/comments/${id}`),
    onMutate: (id) => cache.edit((comments) => comments.filter((comment) => comment.id !== id), -1),
    onSettled: cache.refresh,
  });
}
