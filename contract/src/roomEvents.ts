import { z } from 'zod';
import { idSchema } from './common.ts';
import type { ErrorBody } from './errors/index.ts';
import {
  boundedScale,
  type CanvasObject,
  MAX_STARS,
  type Message,
  placementSchema,
  type Reaction,
  REACTION_KINDS,
  type Room,
  type SelfieRating,
} from './rooms.ts';

export const roomSocketPath = (roomId: string): string => `/rooms/${roomId}/socket`;
export const INVITES_SOCKET_PATH = '/rooms/invites/socket';

/** Browsers cannot set headers on a handshake, so they offer the subprotocols `[BEARER_PROTOCOL, token]`. */
export const BEARER_PROTOCOL = 'bearer';

export const SOCKET_EVENTS_PER_SECOND = 10;
export const SOCKET_BURST = 40;
export const HEARTBEAT_SECONDS = 20;

/** After one of these, connecting again is pointless. */
export const FINAL_CLOSE_CODES = { signedOut: 4401, notMember: 4404 } as const;

export const clientEventSchema = z.discriminatedUnion('type', [
  // The text's limit is checked apart, so that its refusal can name the message.
  z.object({ type: z.literal('chat.send'), id: idSchema.optional(), text: z.string() }),
  placementSchema.extend({
    type: z.literal('canvas.move'),
    id: idSchema,
    scale: z.number().positive().transform(boundedScale),
  }),
  z.object({ type: z.literal('canvas.remove'), id: idSchema }),
  z.object({ type: z.literal('reaction.toggle'), canvasObjectId: idSchema, kind: z.enum(REACTION_KINDS) }),
  z.object({
    type: z.literal('selfie.rate'),
    canvasObjectId: idSchema,
    stars: z.int().min(1).max(MAX_STARS),
  }),
]);
export type ClientEvent = z.infer<typeof clientEventSchema>;

export type RoomSnapshot = {
  /** How many changes the room has had. Each later change carries the next number. */
  seq: number;
  room: Room;
  objects: CanvasObject[];
  reactions: Reaction[];
  ratings: SelfieRating[];
  /** The latest messages, oldest first. */
  messages: Message[];
  /** The cursor for the messages before those, if there are any. */
  earlierCursor: string | null;
};

export type RoomChange =
  | { type: 'chat.message'; message: Message }
  | { type: 'canvas.updated'; object: CanvasObject }
  | { type: 'canvas.removed'; id: string }
  | { type: 'reaction.changed'; reaction: Reaction; active: boolean }
  | { type: 'selfie.rated'; rating: SelfieRating }
  | { type: 'room.updated'; room: Room }
  | { type: 'room.closed' };

export type ServerEvent =
  | (RoomChange & { seq: number })
  | ({ type: 'room.snapshot' } & RoomSnapshot)
  /** Answers a `chat.send` whose id the room already holds. */
  | { type: 'chat.duplicate'; id: string }
  /** `id` is that of the refused event, if it had one. */
  | ({ type: 'error'; id?: string } & ErrorBody);

export type InvitesEvent = { type: 'invites.changed' };
export type Heartbeat = { type: 'heartbeat' };
