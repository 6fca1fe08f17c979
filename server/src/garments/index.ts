import type { Feature } from '../platform/feature.ts';
import { garmentRoutes } from './routes.ts';

export const garments: Feature = { routes: garmentRoutes };
