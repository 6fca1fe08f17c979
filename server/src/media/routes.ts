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

async function receiveFile(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file();
    if (part) return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new AppError('picture_too_large', { max: PICTURE_MAX_MEGABYTES });
    }
  }
  throw new AppError('invalid_request', { field: 'file', reason: 'Expected a multipart form with one file' });
}

export async function mediaRoutes(app: Routes, ctx: Context): Promise<void> {
  await app.register(multipart, { limits: UPLOAD_LIMITS });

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
    async (request) => uploadPicture(ctx, request.member.id, await receiveFile(request)),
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
