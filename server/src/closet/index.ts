import type { Feature } from '../platform/feature.ts';
import { analysisRoutes, itemRoutes } from './itemRoutes.ts';
import { outfitRoutes } from './outfitRoutes.ts';

export const closet: Feature = {
  routes(app, ctx) {
    analysisRoutes(app, ctx);
    itemRoutes(app, ctx);
    outfitRoutes(app, ctx);
  },
};
