import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import {
  CATEGORIES,
  COLORS,
  GARMENT_SOURCES,
  GARMENT_TYPES,
  SKIP_REASONS,
  TRY_ON_STAGES,
  TRY_ON_STATUSES,
  type ErrorCode,
  type Fit,
} from '#contract';
import { userColumn } from '../accounts/tables.ts';
import { pictureColumn, weakPictureColumn } from '../media/tables.ts';
import { createdAtColumn, idColumn } from '../platform/columns.ts';

export const tryOns = pgTable(
  'try_ons',
  {
    /** Also the id of its charge. */
    id: idColumn(),
    ownerId: userColumn(),
    garmentSource: text({ enum: GARMENT_SOURCES }).notNull(),
    garmentRef: text().notNull(),
    /** Keeps a new photo, so that it can still be added to the closet. */
    garmentPhotoUrl: pictureColumn(),
    /** A try-on does not keep a body photo that its member has removed. */
    beforeUrl: weakPictureColumn('set null'),
    resultUrl: pictureColumn(),
    status: text({ enum: TRY_ON_STATUSES }).notNull().default('queued'),
    stage: text({ enum: TRY_ON_STAGES }),
    fit: jsonb().$type<Fit>().notNull(),
    costCredits: integer().notNull(),
    usedFreeTry: boolean().notNull(),
    error: text().$type<ErrorCode>(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    index().on(table.ownerId, table.id),
    index('try_ons_unfinished')
      .on(table.ownerId)
      .where(sql`${table.status} in ('queued', 'processing')`),
    index().on(table.garmentPhotoUrl),
    index().on(table.beforeUrl),
    index().on(table.resultUrl),
  ],
);

export type TryOnRow = typeof tryOns.$inferSelect;

/** Written as the index's own condition, so that the planner can use that index. */
export const isUnfinished = sql`${tryOns.status} in ('queued', 'processing')`;

const tryOnColumn = () =>
  uuid()
    .notNull()
    .references(() => tryOns.id, { onDelete: 'cascade' });

/** The pieces as they were at the time: a try-on outlives changes to the closet. */
export const tryOnPieces = pgTable(
  'try_on_pieces',
  {
    tryOnId: tryOnColumn(),
    position: integer().notNull(),
    imageUrl: pictureColumn().notNull(),
    itemId: uuid(),
    category: text({ enum: CATEGORIES }).notNull(),
    type: text({ enum: GARMENT_TYPES }).notNull(),
    color: text({ enum: COLORS }).notNull(),
    skipped: text({ enum: SKIP_REASONS }),
  },
  (table) => [
    primaryKey({ columns: [table.tryOnId, table.position] }),
    index().on(table.imageUrl),
    index().on(table.itemId),
  ],
);

export const shareLinks = pgTable(
  'share_links',
  {
    id: idColumn(),
    ownerId: userColumn(),
    tryOnId: tryOnColumn().unique('share_links_try_on_unique'),
    /** Not hashed, since the member's list shows each link again. */
    token: text().notNull().unique(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.ownerId, table.id)],
);
