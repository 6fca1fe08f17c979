import { garmentPreviewRequestSchema, garmentPreviewSchema } from '#contract';
import type { Context } from '../platform/context.ts';
import type { Routes } from '../platform/http/routes.ts';
import { readGarment } from './readGarment.ts';

export function garmentRoutes(app: Routes, ctx: Context): void {
  app.post(
    '/garments/preview',
    {
      config: { access: 'member', rateLimit: { max: 120, timeWindow: '1 minute' } },
      schema: {
        summary: 'Cut out and recognise what a photo shows, at no cost',
        body: garmentPreviewRequestSchema,
        response: { 200: garmentPreviewSchema },
      },
    },
    ({ member, body: { url, ...hints } }) => readGarment(ctx, member.id, url, hints),
  );
}
