import type { Feature } from '../platform/feature.ts';
import { part } from './relations.ts';
import { buddyRoutes } from './routes.ts';

export const buddies: Feature = {
  routes: buddyRoutes,
  onBlock: (ctx, { blockerId, blockedId }) => part(ctx, blockerId, blockedId),
};
