import {
  doublePrecision,
  index,
  numeric,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { CATEGORIES, GARMENT_TYPES, OCCASIONS, OUTFIT_SOURCES, PATTERNS, PRICE_DIGITS } from '#contract';
import { userColumn } from '../accounts/tables.ts';
import { pictureColumn } from '../media/tables.ts';
import { createdAtColumn, idColumn } from '../platform/columns.ts';

export const items = pgTable(
  'items',
  {
    id: idColumn(),
    ownerId: userColumn(),
    imageUrl: pictureColumn().notNull(),
    originalUrl: pictureColumn().notNull(),
    category: text({ enum: CATEGORIES }).notNull(),
    type: text({ enum: GARMENT_TYPES }),
    color: text().notNull(),
    pattern: text({ enum: PATTERNS }).notNull(),
    style: text().notNull(),
    brand: text(),
    /** The brand folded, so that its spellings count as one. */
    brandKey: text(),
    /** What a search looks through besides our own names: see `ownWords`. */
    words: text().notNull(),
    price: numeric({
      precision: PRICE_DIGITS.whole + PRICE_DIGITS.decimals,
      scale: PRICE_DIGITS.decimals,
      mode: 'number',
    }),
    currency: text(),
    size: text(),
    careLabel: text(),
    aiConfidence: doublePrecision().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.ownerId, table.id), index().on(table.imageUrl), index().on(table.originalUrl)],
);

export const outfits = pgTable(
  'outfits',
  {
    id: idColumn(),
    ownerId: userColumn(),
    name: text().notNull(),
    occasion: text({ enum: OCCASIONS }),
    source: text({ enum: OUTFIT_SOURCES }).notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.ownerId, table.id)],
);

export const outfitItems = pgTable(
  'outfit_items',
  {
    outfitId: uuid()
      .notNull()
      .references(() => outfits.id, { onDelete: 'cascade' }),
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    position: smallint().notNull(),
  },
  (table) => [primaryKey({ columns: [table.outfitId, table.itemId] }), index().on(table.itemId)],
);
