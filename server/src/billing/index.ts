import { MINUTE } from '../platform/clock.ts';
import type { Feature } from '../platform/feature.ts';
import { grantPremium } from './grantCommand.ts';
import { billingRoutes } from './routes.ts';
import { renewDueSubscriptions } from './subscriptions.ts';

export const billing: Feature = {
  routes: billingRoutes,
  periodic: [{ name: 'renew-subscriptions', everySeconds: MINUTE, run: renewDueSubscriptions }],
  commands: [
    {
      usage: 'grant-premium <handle> [months]',
      description: 'give a member Premium, for one month unless told otherwise',
      run: grantPremium,
    },
  ],
};
