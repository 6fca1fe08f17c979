import type { QueryClient } from '@tanstack/react-query';
import type { Post, PostDetail } from '#contract';
import { socialKeys } from '../services/socialKeys';
import { editPages, type Pages } from './usePaged';

/** Changes a post wherever it is shown: its own screen and every gallery. */
export function editPost(client: QueryClient, id: string, change: (post: Post) => Partial<Post>): void {
  const edited = <Entry extends Post>(post: Entry): Entry =>
    post.id === id ? { ...post, ...change(post) } : post;
  client.setQueryData<PostDetail>(socialKeys.post(id), (post) => post && edited(post));
  client.setQueriesData<Pages<Post>>(
    { queryKey: socialKeys.postLists },
    editPages((posts) => posts.map(edited)),
  );
}

export function dropPost(client: QueryClient, id: string): void {
  client.setQueriesData<Pages<Post>>(
    { queryKey: socialKeys.postLists },
    editPages((posts) => posts.filter((post) => post.id !== id)),
  );
}

/** Shows a post in its gallery at once, and makes its own screen open with no wait. */
export function placePost(client: QueryClient, post: PostDetail): void {
  client.setQueryData(socialKeys.post(post.id), post);
  dropPost(client, post.id);
  client.setQueryData<Pages<Post>>(
    socialKeys.gallery(post.owner.handle, post.gallery),
    // Ids sort by time. A post older than the first page is left to the refetch.
    editPages((posts, page) =>
      page === 0 && !posts.some(({ id }) => id > post.id) ? [post, ...posts] : posts,
    ),
  );
}
