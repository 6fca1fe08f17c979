import { HOUR, MINUTE } from '../platform/clock.ts';
import type { Feature } from '../platform/feature.ts';
import { mediaRoutes } from './routes.ts';
import { disownPictures, removeOwnerless, sweepUnused } from './sweep.ts';

export const media: Feature = {
  routes: mediaRoutes,
  onDeleteAccount: disownPictures,
  periodic: [
    { name: 'remove-ownerless-pictures', everySeconds: 5 * MINUTE, run: removeOwnerless },
    { name: 'sweep-unused-pictures', everySeconds: 6 * HOUR, run: sweepUnused },
  ],
};
