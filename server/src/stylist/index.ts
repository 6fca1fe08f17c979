import type { Feature } from '../platform/feature.ts';
import { stylistRoutes } from './routes.ts';

export const stylist: Feature = { routes: stylistRoutes };
