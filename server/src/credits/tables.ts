import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, json, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { CREDIT_REASONS, type PaidAction } from '#contract';
import { userColumn } from '../accounts/tables.ts';
import { createdAtColumn, idColumn, timeColumn } from '../platform/columns.ts';

export const wallets = pgTable(
  'wallets',
  {
    userId: userColumn().primaryKey(),
    /** Always the sum of the member's ledger. */
    credits: integer().notNull().default(0),
    freeTryOnsLeft: integer().notNull(),
    premiumUntil: timeColumn(),
  },
  (table) => [check('wallets_not_negative', sql`${table.credits} >= 0 and ${table.freeTryOnsLeft} >= 0`)],
);

export const ledger = pgTable(
  'ledger',
  {
    id: idColumn(),
    userId: userColumn(),
    delta: integer().notNull(),
    reason: text({ enum: CREDIT_REASONS }).notNull(),
    refId: text(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    index().on(table.userId, table.id),
    unique().on(table.userId, table.reason, table.refId).nullsNotDistinct(),
  ],
);

/** One for each paid action, also when it cost nothing. */
export const charges = pgTable(
  'charges',
  {
    /** The id of what was paid for, and the ledger's `refId`. */
    id: uuid().primaryKey(),
    userId: userColumn(),
    action: text().$type<PaidAction>().notNull(),
    credits: integer().notNull(),
    usesFreeTry: boolean().notNull(),
    refunded: boolean().notNull().default(false),
    idempotencyKey: text(),
    requestHash: text().notNull(),
    answer: json(),
    createdAt: createdAtColumn(),
  },
  (table) => [unique().on(table.userId, table.action, table.idempotencyKey), index().on(table.createdAt)],
);
