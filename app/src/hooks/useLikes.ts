import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { LikeState, PostDetail, RelatedMember } from '#contract';
import { api } from '../services/api';
import { haptics } from '../services/haptics';
import { showError } from '../services/notices';
import { socialKeys } from '../services/socialKeys';
import { createSwitchSender } from '../utils/switchSender';
import { editPost } from './postCache';
import { usePaged } from './usePaged';
import { postPath } from './usePosts';

const showLiked = (client: QueryClient, id: string, liked: boolean) =>
  editPost(client, id, (post) => ({ liked, likeCount: post.likeCount + Number(liked) - Number(post.liked) }));

const createLikeSender = (client: QueryClient) =>
  createSwitchSender<LikeState>({
    send: (id, liked) => (liked ? api.put : api.delete)<LikeState>(`${postPath(id)}/like`),
    onSettled: (id, state) => {
      editPost(client, id, () => state);
      void client.invalidateQueries({ queryKey: socialKeys.likers(id) });
      // A fetch that began before the like would put the old state back.
      void client.refetchQueries({ queryKey: socialKeys.posts, fetchStatus: 'fetching' });
    },
    onFailed: (id, held, error) => {
      showLiked(client, id, held);
      showError(error);
    },
  });

// A sender outlives the screen, so leaving a post and coming back cannot start a second queue for it.
const senders = new WeakMap<QueryClient, ReturnType<typeof createLikeSender>>();

/** Shows a like at once and tells the server afterwards. */
export function useLike(id: string) {
  const client = useQueryClient();
  // Read from the cache: a second tap may come before the first has been drawn.
  const isLiked = () => Boolean(client.getQueryData<PostDetail>(socialKeys.post(id))?.liked);

  function setLiked(liked: boolean) {
    if (liked) haptics.tap();
    if (liked === isLiked()) return;
    showLiked(client, id, liked);
    const send = senders.get(client) ?? createLikeSender(client);
    senders.set(client, send);
    send(id, liked);
  }

  return { like: () => setLiked(true), toggle: () => setLiked(!isLiked()) };
}

export const useLikers = (postId: string) =>
  usePaged<RelatedMember>(socialKeys.likers(postId), `${postPath(postId)}/likes`, { persist: false });
