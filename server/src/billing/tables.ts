import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { SUBSCRIPTION_PROVIDERS, SUBSCRIPTION_STATUSES } from '#contract';
import { userColumn } from '../accounts/tables.ts';
import { timeColumn } from '../platform/columns.ts';

export const subscriptions = pgTable(
  'subscriptions',
  {
    userId: userColumn().primaryKey(),
    providerId: text({ enum: SUBSCRIPTION_PROVIDERS }).notNull(),
    status: text({ enum: SUBSCRIPTION_STATUSES }).notNull(),
    periodEnd: timeColumn().notNull(),
    /** Periods after this one that the operator has granted. */
    giftedPeriods: integer().notNull(),
  },
  (table) => [index().on(table.status, table.periodEnd)],
);
