import type { Feature } from '../platform/feature.ts';
import { reportCommands } from './commands.ts';
import { moderationRoutes } from './routes.ts';

export const moderation: Feature = { routes: moderationRoutes, commands: reportCommands };
