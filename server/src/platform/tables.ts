import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { timeColumn } from './columns.ts';

export const rateWindows = pgTable('rate_windows', {
  key: text().primaryKey(),
  attempts: integer().notNull(),
  endsAt: timeColumn().notNull(),
});

export const periodicRuns = pgTable('periodic_runs', {
  name: text().primaryKey(),
  startedAt: timeColumn().notNull(),
});
