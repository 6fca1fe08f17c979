import type { BuddyList, Gallery } from '#contract';
import { queryRoots } from './queryKeys';

const posts = ['posts'] as const;
const members = ['members'] as const;
const activity = ['activity'] as const;

export const socialKeys = {
  card: (handle: string) => [...queryRoots.setCard, handle, 'card'],
  brands: (handle: string) => [...queryRoots.setCard, handle, 'brands'],

  posts,
  postLists: [...posts, 'list'],
  gallery: (handle: string, gallery: Gallery) => [...posts, 'list', handle, gallery],
  highlights: (handle: string) => [...posts, 'list', handle, 'highlights'],
  post: (id: string) => [...posts, 'one', id],
  comments: (postId: string) => [...posts, 'comments', postId],

  /** Lists whose entries say how the signed-in member stands with someone. */
  members,
  buddies: (list: BuddyList) => [...members, 'own', list],
  buddiesOf: (handle: string) => [...members, 'of', handle],
  search: (text: string) => [...members, 'search', text],
  likers: (postId: string) => [...members, 'likers', postId],
  blocked: ['blocked'],

  activity,
  activityList: [...activity, 'list'],
  news: [...activity, 'news'],
} as const;
