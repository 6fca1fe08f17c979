import { z } from 'zod';
import { inviteCodeSchema, memberSchema } from './accounts.ts';
import { outfitPieceSchema } from './closet.ts';
import { idSchema, timeSchema } from './common.ts';
import { mediaUrlSchema } from './media.ts';
import { TEXT_LIMITS, textSchema } from './text.ts';

export const ROOM_MAX_MEMBERS = 10;
export const CANVAS_MAX_OBJECTS = 40;
export const CANVAS_SCALE = { min: 0.5, max: 1.8 } as const;
const CANVAS_MAX_Z = 1_000_000_000;
export const MAX_STARS = 5;

export const ROOM_STATUSES = ['open', 'closed'] as const;

export const CANVAS_REF_TYPES = ['outfit', 'tryon', 'item', 'selfie'] as const;
export type CanvasRefType = (typeof CANVAS_REF_TYPES)[number];

export const REACTION_KINDS = ['love', 'fire', 'wow', 'queen'] as const;
export type ReactionKind = (typeof REACTION_KINDS)[number];

export const roomSchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    name: z.string(),
    /** In the order they joined, as is `members`. */
    memberIds: z.array(idSchema),
    members: z.array(memberSchema),
    inviteCode: z.string(),
    status: z.enum(ROOM_STATUSES),
    createdAt: timeSchema,
  })
  .meta({ id: 'Room' });
export type Room = z.infer<typeof roomSchema>;

const buddyIdsSchema = z.array(idSchema).max(100);

export const newRoomSchema = z.object({
  name: textSchema(TEXT_LIMITS.name).min(1),
  buddyIds: buddyIdsSchema.default([]),
});
export type NewRoom = z.input<typeof newRoomSchema>;

export const newInvitesSchema = z.object({ buddyIds: buddyIdsSchema.min(1) });
export const inviteCodeHolderSchema = z.object({ inviteCode: inviteCodeSchema });

export const roomInviteSchema = z
  .object({
    id: idSchema,
    roomId: idSchema,
    roomName: z.string(),
    inviter: memberSchema,
    createdAt: timeSchema,
  })
  .meta({ id: 'RoomInvite' });
export type RoomInvite = z.infer<typeof roomInviteSchema>;

/** What the holder of an invite link learns before signing in. `roomName` is null for a referral code. */
export const invitePreviewSchema = z
  .object({
    inviterId: idSchema,
    inviterName: z.string(),
    inviterHandle: z.string(),
    roomName: z.string().nullable(),
  })
  .meta({ id: 'InvitePreview' });
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export const messageTextSchema = textSchema(TEXT_LIMITS.message);

export const boundedScale = (scale: number): number =>
  Math.min(CANVAS_SCALE.max, Math.max(CANVAS_SCALE.min, scale));

const fractionSchema = z.number().min(0).max(1);

/** `x` and `y` put an object's centre as fractions of the canvas, so every screen size agrees. */
export const placementSchema = z.object({
  x: fractionSchema,
  y: fractionSchema,
  scale: z.number().min(CANVAS_SCALE.min).max(CANVAS_SCALE.max),
  z: z.int().min(0).max(CANVAS_MAX_Z),
});
export type Placement = z.infer<typeof placementSchema>;

/** The `z` that lies above all of these. */
export const topLayer = (objects: Pick<Placement, 'z'>[]): number =>
  Math.min(CANVAS_MAX_Z, Math.max(0, ...objects.map(({ z }) => z + 1)));

export const canvasObjectSchema = placementSchema
  .extend({
    id: idSchema,
    roomId: idSchema,
    refType: z.enum(CANVAS_REF_TYPES),
    refId: z.string(),
    /** Set for a try-on or a selfie. */
    photoUrl: mediaUrlSchema.nullable(),
    /** The cut-outs of an outfit or an item. */
    pieces: z.array(outfitPieceSchema),
    addedBy: idSchema,
    /** Null once that member has deleted their account. */
    movedBy: idSchema.nullable(),
    updatedAt: timeSchema,
  })
  .meta({ id: 'CanvasObject' });
export type CanvasObject = z.infer<typeof canvasObjectSchema>;

export const newCanvasObjectSchema = z.object({
  /** Chosen by the client, so that a repeated request adds nothing. */
  id: idSchema.optional(),
  refType: z.enum(CANVAS_REF_TYPES),
  /** The id of the sender's outfit, try-on or item, or the media url of a selfie. */
  refId: z.union([idSchema, mediaUrlSchema]),
  x: fractionSchema.optional(),
  y: fractionSchema.optional(),
  /** Posted to the chat with the object attached. */
  text: messageTextSchema.optional(),
});
export type NewCanvasObject = z.infer<typeof newCanvasObjectSchema>;

export const messageSchema = z
  .object({
    id: idSchema,
    roomId: idSchema,
    /** Orders the room's messages. */
    seq: z.int(),
    senderId: idSchema,
    senderName: z.string(),
    senderHandle: z.string(),
    text: z.string(),
    /** The id of a canvas object, which may have been removed since. */
    attachmentRef: idSchema.nullable(),
    sentAt: timeSchema,
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

export type Reaction = { roomId: string; canvasObjectId: string; userId: string; kind: ReactionKind };
export type SelfieRating = { canvasObjectId: string; userId: string; stars: number };
