import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Gallery, Member, Post, PostDetail, PostRequest } from '#contract';
import { api, idempotent, newId } from '../services/api';
import { errorStatus } from '../services/errors';
import { showToast, undoAction } from '../services/notices';
import { socialKeys } from '../services/socialKeys';
import { dropPost, editPost, placePost } from './postCache';
import { firstPageOnly, usePaged, type Pages } from './usePaged';
import { cardPath } from './useSetCard';

export const postPath = (id: string) => `/posts/${encodeURIComponent(id)}`;

// A refetch asks for every loaded page again, one after another.
const MOST_PAGES_REFETCHED = 2;

export function useGallery(handle: string, gallery: Gallery) {
  const client = useQueryClient();
  const { items, query } = usePaged<Post>(socialKeys.gallery(handle, gallery), `${cardPath(handle)}/posts`, {
    params: { gallery },
  });

  const trim = useCallback(
    () => void client.setQueryData<Pages<Post>>(socialKeys.gallery(handle, gallery), firstPageOnly),
    [client, handle, gallery],
  );
  // A gallery that is left starts at its top next time.
  useEffect(() => trim, [trim]);

  // Not for someone who comes back from a post far down the gallery.
  useFocusEffect(
    useCallback(() => {
      const queryKey = socialKeys.gallery(handle, gallery);
      const pages = client.getQueryData<Pages<Post>>(queryKey)?.pages.length ?? 0;
      if (pages <= MOST_PAGES_REFETCHED) void client.refetchQueries({ queryKey }, { cancelRefetch: false });
    }, [client, handle, gallery]),
  );

  function refresh() {
    trim();
    return query.refetch();
  }

  return { items, query, refresh };
}

export const useHighlights = (handle: string) =>
  usePaged<Post>(socialKeys.highlights(handle), `${cardPath(handle)}/highlights`, { persist: false });

export function usePost(id: string) {
  const query = useQuery({
    queryKey: socialKeys.post(id),
    queryFn: () => api.get<PostDetail>(postPath(id)),
    staleTime: 0,
  });
  return { post: errorStatus(query.error) === 404 ? undefined : query.data, query };
}

/** Lets a post's screen open with what its tile already knows. The pieces follow. */
export function usePrimePost() {
  const client = useQueryClient();
  return (post: Post, owner: Member) =>
    client.setQueryData<PostDetail>(socialKeys.post(post.id), (known) => ({
      pieces: [],
      ...known,
      ...post,
      owner,
    }));
}

function useShowPost() {
  const client = useQueryClient();
  return (post: PostDetail) => {
    placePost(client, post);
    void client.invalidateQueries({ queryKey: socialKeys.postLists });
  };
}

/** One key for the life of the screen: however often Post is tapped or retried, there is one post. */
export function usePublishPost() {
  const [key] = useState(newId);
  return useMutation({
    mutationFn: (request: PostRequest) => api.post<PostDetail>('/posts', request, idempotent(key)),
    onSuccess: useShowPost(),
  });
}

export function useEditCaption(id: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (caption: string) => api.patch<PostDetail>(postPath(id), { caption }),
    onSuccess: ({ caption }) => editPost(client, id, () => ({ caption })),
  });
}

/** The post leaves its gallery at once. The server keeps it for a while, so Undo brings back its likes too. */
export function useDeletePost() {
  const { t } = useTranslation('setCard');
  const client = useQueryClient();

  const restore = useMutation({
    mutationFn: (id: string) => api.post<PostDetail>(`${postPath(id)}/restore`),
    onSuccess: useShowPost(),
  });

  return useMutation({
    mutationFn: (id: string) => api.delete(postPath(id)),
    onMutate: async (id) => {
      await client.cancelQueries({ queryKey: socialKeys.postLists });
      dropPost(client, id);
    },
    onSuccess: (_answer, id) => {
      dropPost(client, id);
      showToast({ message: t('post.deleted'), action: undoAction(() => restore.mutate(id)) });
    },
    onSettled: () => {
      void client.invalidateQueries({ queryKey: socialKeys.postLists });
      void client.invalidateQueries({ queryKey: socialKeys.activity });
    },
  });
}
