import type { Context } from './context.ts';
import type { FeatureOf } from './hooks.ts';

/** What a feature's `index.ts` adds to the server. */
export type Feature = FeatureOf<Context>;
