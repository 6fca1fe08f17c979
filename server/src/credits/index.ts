import { DAY } from '../platform/clock.ts';
import type { Feature } from '../platform/feature.ts';
import { dropOldCharges } from './charges.ts';
import { creditRoutes } from './routes.ts';

export const credits: Feature = {
  routes: creditRoutes,
  periodic: [{ name: 'drop-old-charges', everySeconds: DAY, run: dropOldCharges }],
};
