import { MINUTE } from '../platform/clock.ts';
import type { Feature } from '../platform/feature.ts';
import { showsPicture, visiblePost } from './access.ts';
import { activityRoutes } from './activityRoutes.ts';
import { cardRoutes } from './cardRoutes.ts';
import { removeComment, visibleComment } from './comments.ts';
import { uncountMember } from './counts.ts';
import { purgeDeletedPosts, takeDownPost } from './deletion.ts';
import { postRoutes } from './postRoutes.ts';
import { responseRoutes } from './responseRoutes.ts';

export const setCard: Feature = {
  routes(app, ctx) {
    for (const addRoutes of [cardRoutes, postRoutes, responseRoutes, activityRoutes]) addRoutes(app, ctx);
  },
  showsPicture,
  onDeleteAccount: uncountMember,
  periodic: [{ name: 'purge-deleted-posts', everySeconds: 5 * MINUTE, run: purgeDeletedPosts }],
  reportable: {
    post: {
      async find(ctx, reporterId, id) {
        const { ownerId, caption, mediaUrl } = await visiblePost(ctx, reporterId, id);
        return { authorId: ownerId, text: caption, pictureUrl: mediaUrl };
      },
      remove: takeDownPost,
    },
    comment: { find: visibleComment, remove: removeComment },
  },
};
