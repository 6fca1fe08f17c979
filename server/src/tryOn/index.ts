import type { Feature } from '../platform/feature.ts';
import { workOnTryOns } from './job.ts';
import { failOverdue } from './progress.ts';
import { tryOnQueue } from './request.ts';
import { tryOnRoutes } from './routes.ts';
import { sharedLookRoutes } from './sharing/publicRoutes.ts';
import { shareRoutes } from './sharing/routes.ts';
import { forgetItems } from './tryOns.ts';

export const tryOn: Feature = {
  routes(app, ctx) {
    tryOnRoutes(app, ctx);
    shareRoutes(app, ctx);
    sharedLookRoutes(app, ctx);
  },
  queues: [tryOnQueue],
  work: workOnTryOns,
  periodic: [{ name: 'fail-overdue-try-ons', everySeconds: 5, run: failOverdue }],
  onDeleteContent: forgetItems,
};
