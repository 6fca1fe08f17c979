import { z } from 'zod';
import {
  canvasObjectSchema,
  idParamsSchema,
  messageSchema,
  newCanvasObjectSchema,
  newRoomSchema,
  pageQuerySchema,
  pageSchema,
  roomSchema,
} from '#contract';
import type { Context } from '../platform/context.ts';
import { NO_CONTENT, type Routes } from '../platform/http/routes.ts';
import { seatOf } from './access.ts';
import { addObject } from './canvas.ts';
import { listMessages } from './chat.ts';
import { leaveRoom } from './departures.ts';
import { closeRoom, createRoom, getRoom, listRooms } from './rooms.ts';

const config = { access: 'member' } as const;
const params = idParamsSchema;
const messageQuerySchema = pageQuerySchema.extend({ cursor: z.coerce.number().pipe(z.int32()).optional() });

export function roomRoutes(app: Routes, ctx: Context): void {
  app.post(
    '/rooms',
    {
      config,
      schema: {
        summary: 'Create a room and invite buddies',
        body: newRoomSchema,
        response: { 200: roomSchema },
      },
    },
    ({ member, body }) => createRoom(ctx, member.id, body),
  );

  app.get(
    '/rooms',
    {
      config,
      schema: {
        summary: 'List your rooms',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(roomSchema) },
      },
    },
    ({ member, query }) => listRooms(ctx, member.id, query),
  );

  app.get(
    '/rooms/:id',
    { config, schema: { summary: 'Get one of your rooms', params, response: { 200: roomSchema } } },
    (request) => getRoom(ctx, seatOf(request)),
  );

  app.post(
    '/rooms/:id/close',
    { config, schema: { summary: 'Make your room read-only', params, response: { 200: roomSchema } } },
    (request) => closeRoom(ctx, seatOf(request)),
  );

  app.post(
    '/rooms/:id/leave',
    { config, schema: { summary: 'Leave a room', params, response: NO_CONTENT } },
    async (request, reply) => {
      await leaveRoom(ctx, seatOf(request));
      return reply.code(204).send();
    },
  );

  app.get(
    '/rooms/:id/messages',
    {
      config,
      schema: {
        summary: 'List a room’s messages, newest first',
        params,
        querystring: messageQuerySchema,
        response: { 200: pageSchema(messageSchema) },
      },
    },
    (request) => listMessages(ctx, seatOf(request), request.query),
  );

  app.post(
    '/rooms/:id/objects',
    {
      config,
      schema: {
        summary: 'Put an outfit, try-on, item or selfie on the canvas',
        params,
        body: newCanvasObjectSchema,
        response: { 200: canvasObjectSchema },
      },
    },
    (request) => addObject(ctx, seatOf(request), request.body),
  );
}
