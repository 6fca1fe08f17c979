import { buffer } from 'node:stream/consumers';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { idParamsSchema, mediaSchema, PICTURE_MAX_MEGABYTES, renditionQuerySchema } from '#contract';
import type { Context } from '../platform/context.ts';
import { AppError } from '../platform/errors.ts';
import type { Routes } from '../platform/http/routes.ts';
import { requireVisible } from './access.ts';
import { pictureFile } from './renditions.ts';
import { uploadPicture } from './upload.ts';

const UPLOAD_LIMITS = {
  fileSize: PICTURE_MAX_MEGABYTES * 1024 * 1024,
  files: 1,
  fields: 10,
  fieldSize: 1024,
};

function notAFile(): never {
  throw new AppError('invalid_request', { field: 'file', reason: 'Expected a multipart form with one file' });
}

async function receiveFile(request: FastifyRequest): Promise<Buffer> {
  const { file } = (await request.file().catch(notAFile)) ?? notAFile();
  const bytes = await buffer(file).catch(notAFile);
  if (file.truncated) throw new AppError('picture_too_large', { max: PICTURE_MAX_MEGABYTES });
  return bytes;
}

export async function mediaRoutes(app: Routes, ctx: Context): Promise<void> {
  await app.register(multipart, { limits: UPLOAD_LIMITS, throwFileSizeLimit: false });

  app.post(
    '/media',
    {
      config: { access: 'member', rateLimit: { max: 240, timeWindow: '1 minute' } },
      schema: {
        summary: 'Upload a picture, as the multipart field `file`',
        consumes: ['multipart/form-data'],
        response: { 200: mediaSchema },
      },
    },
    (request) => uploadPicture(ctx, request.member.id, () => receiveFile(request)),
  );

  app.get(
    '/media/:id',
    {
      config: { access: 'member' },
      schema: { summary: 'A picture', params: idParamsSchema, querystring: renditionQuerySchema },
    },
    async ({ member, params, query }, reply) => {
      const url = `/media/${params.id}`;
      await requireVisible(ctx, member.id, url);
      const { contentType, bytes } = await pictureFile(ctx, url, query.size);
      return reply
        .type(contentType)
        .headers({ 'cache-control': 'private, max-age=31536000, immutable', vary: 'authorization' })
        .send(bytes);
    },
  );
}
