import { jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { OCCASIONS } from '#contract';
import { userColumn } from '../accounts/tables.ts';

/** What the stylist suggested lately, so that the next Generate brings something else. */
export const recentLooks = pgTable(
  'recent_looks',
  {
    ownerId: userColumn(),
    occasion: text({ enum: OCCASIONS }).notNull(),
    /** Each look's item ids, newest look first. */
    looks: jsonb().$type<string[][]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.occasion] })],
);
