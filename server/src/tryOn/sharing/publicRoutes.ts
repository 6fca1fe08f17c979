import { z } from 'zod';
import { sharedLookPath } from '#contract';
import { getUser } from '../../accounts/members.ts';
import { ownPicture } from '../../media/pictures.ts';
import { pictureFile } from '../../media/renditions.ts';
import type { Context } from '../../platform/context.ts';
import { found } from '../../platform/errors.ts';
import { languageOf } from '../../platform/http/language.ts';
import { publicUrl } from '../../platform/http/publicUrl.ts';
import type { Routes } from '../../platform/http/routes.ts';
import { findSharedTryOn } from './links.ts';
import { gonePage, lookPage, sharedPicturePath } from './pages.ts';

const config = { access: 'public', rateLimit: { max: 300, timeWindow: '1 minute' } } as const;
const params = z.object({ token: z.string() });

// No copy may outlive a revocation.
const UNKEPT = { 'cache-control': 'no-store', 'x-robots-tag': 'noindex' };

export function sharedLookRoutes(app: Routes, ctx: Context): void {
  app.get(
    sharedLookPath(':token'),
    { config, schema: { summary: 'The page of a shared look', params, produces: ['text/html'] } },
    async (request, reply) => {
      const { token } = request.params;
      const tryOn = await findSharedTryOn(ctx, token);
      reply.headers(UNKEPT).type('text/html; charset=utf-8');
      if (!tryOn) return reply.code(404).send(gonePage(languageOf(request)));

      const owner = await getUser(ctx, tryOn.ownerId);
      const picture = await ownPicture(ctx, owner.id, tryOn.resultUrl);
      // The programs that make link previews ask for no language, and the owner's friends likely share theirs.
      const language = languageOf(request, owner.language);
      return lookPage({
        language,
        origin: publicUrl(ctx.config, request),
        token,
        owner,
        picture,
        pieces: tryOn.pieces,
      });
    },
  );

  app.get(
    sharedPicturePath(':token'),
    { config, schema: { summary: 'The picture of a shared look', params, produces: ['image/jpeg'] } },
    async ({ params: { token } }, reply) => {
      const { resultUrl } = found(await findSharedTryOn(ctx, token));
      const { contentType, bytes } = await pictureFile(ctx, resultUrl);
      return reply.headers(UNKEPT).type(contentType).send(bytes);
    },
  );
}
