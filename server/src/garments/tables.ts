import { integer, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { TAKES, type Take } from '#contract';
import type { GarmentTags } from '#engine';
import { pictureColumn, weakPictureColumn } from '../media/tables.ts';

/** What the engine found in a photo, a row for each piece. The rows keep their cut-outs while the photo lasts. */
export const cutouts = pgTable(
  'cutouts',
  {
    url: pictureColumn().primaryKey(),
    photoUrl: weakPictureColumn('cascade').notNull(),
    /** The engine's version and the hints. The pieces of one reading share it. */
    reading: text().notNull(),
    position: integer().notNull(),
    tags: jsonb().$type<GarmentTags>().notNull(),
    takes: jsonb().$type<Take[]>().notNull(),
    take: text({ enum: TAKES }),
  },
  (table) => [unique().on(table.photoUrl, table.reading, table.position)],
);
