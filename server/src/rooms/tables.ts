import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  doublePrecision,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { CANVAS_REF_TYPES, type OutfitPiece, REACTION_KINDS, ROOM_STATUSES } from '#contract';
import { userColumn, users } from '../accounts/tables.ts';
import { pictureColumn } from '../media/tables.ts';
import { createdAtColumn, idColumn, timeColumn } from '../platform/columns.ts';

export const rooms = pgTable(
  'rooms',
  {
    id: idColumn(),
    ownerId: userColumn(),
    name: text().notNull(),
    inviteCode: text().notNull().unique(),
    status: text({ enum: ROOM_STATUSES }).notNull().default('open'),
    /** The number of the latest change. */
    seq: integer().notNull().default(0),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.ownerId)],
);
export type RoomRow = typeof rooms.$inferSelect;

const roomColumn = () =>
  uuid()
    .notNull()
    .references(() => rooms.id, { onDelete: 'cascade' });

export const roomMembers = pgTable(
  'room_members',
  { id: idColumn(), roomId: roomColumn(), userId: userColumn() },
  (table) => [unique().on(table.roomId, table.userId), index().on(table.userId, table.roomId)],
);

export const roomInvites = pgTable(
  'room_invites',
  {
    id: idColumn(),
    roomId: roomColumn(),
    inviterId: userColumn(),
    inviteeId: userColumn(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    unique().on(table.roomId, table.inviteeId),
    index().on(table.inviteeId, table.id),
    index().on(table.inviterId),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: idColumn(),
    roomId: roomColumn(),
    seq: integer().notNull(),
    senderId: userColumn(),
    text: text().notNull(),
    attachmentRef: uuid(),
    sentAt: timeColumn().notNull(),
  },
  (table) => [unique().on(table.roomId, table.seq), index().on(table.senderId)],
);

export const canvasObjects = pgTable(
  'canvas_objects',
  {
    id: idColumn(),
    roomId: roomColumn(),
    refType: text({ enum: CANVAS_REF_TYPES }).notNull(),
    refId: text().notNull(),
    photoUrl: pictureColumn(),
    /** As they were when sent: editing an outfit does not change what the room voted on. */
    pieces: jsonb().$type<OutfitPiece[]>().notNull(),
    x: doublePrecision().notNull(),
    y: doublePrecision().notNull(),
    scale: doublePrecision().notNull(),
    z: integer().notNull(),
    addedBy: userColumn(),
    movedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    updatedAt: timeColumn().notNull(),
  },
  (table) => [
    index().on(table.roomId),
    index().on(table.refId),
    index().on(table.photoUrl),
    index().on(table.addedBy),
    index().on(table.movedBy),
  ],
);

const objectColumn = () =>
  uuid()
    .notNull()
    .references(() => canvasObjects.id, { onDelete: 'cascade' });

/** What an object's `pieces` refer to, as rows, which keep their pictures when an item gets another. */
export const canvasPieces = pgTable(
  'canvas_pieces',
  { canvasObjectId: objectColumn(), itemId: uuid().notNull(), imageUrl: pictureColumn().notNull() },
  (table) => [
    primaryKey({ columns: [table.canvasObjectId, table.itemId] }),
    index().on(table.itemId),
    index().on(table.imageUrl),
  ],
);

export const reactions = pgTable(
  'reactions',
  { canvasObjectId: objectColumn(), userId: userColumn(), kind: text({ enum: REACTION_KINDS }).notNull() },
  (table) => [
    primaryKey({ columns: [table.canvasObjectId, table.userId, table.kind] }),
    index().on(table.userId),
  ],
);

export const selfieRatings = pgTable(
  'selfie_ratings',
  { canvasObjectId: objectColumn(), userId: userColumn(), stars: smallint().notNull() },
  (table) => [primaryKey({ columns: [table.canvasObjectId, table.userId] }), index().on(table.userId)],
);
