import { index, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { BUDDY_LISTS } from '#contract';
import { userColumn } from '../accounts/tables.ts';
import { createdAtColumn, idColumn } from '../platform/columns.ts';

/** Two rows to a pair, one from each side, so that a member's lists and count are each one index range. */
export const buddies = pgTable(
  'buddies',
  {
    id: idColumn(),
    userId: userColumn(),
    otherId: userColumn(),
    relation: text({ enum: BUDDY_LISTS }).notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    unique('buddies_once').on(table.otherId, table.userId),
    index().on(table.userId, table.relation, table.id),
  ],
);
