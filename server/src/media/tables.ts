import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn } from '../platform/columns.ts';

export const pictures = pgTable(
  'pictures',
  {
    url: text().primaryKey(),
    /** No cascade: the row outlives its owner, as null, until its files have been removed. */
    ownerId: uuid(),
    contentType: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    bytes: integer().notNull(),
    thumbhash: text().notNull(),
    /** A try-on result, which is marked as edited in every rendition. */
    edited: boolean().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.ownerId), index().on(table.createdAt)],
);

/** Holds a picture's url, and keeps that picture from being swept. */
export const pictureColumn = () => text().references(() => pictures.url);

/** Points at a picture without keeping it. */
export const weakPictureColumn = (onDelete: 'cascade' | 'set null') =>
  text().references(() => pictures.url, { onDelete });
