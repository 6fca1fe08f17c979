import { isNull } from 'drizzle-orm';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { REPORT_REASONS, REPORT_TARGETS } from '#contract';
import { userColumn } from '../accounts/tables.ts';
import { pictureColumn } from '../media/tables.ts';
import { createdAtColumn, idColumn, timeColumn } from '../platform/columns.ts';

export const blocks = pgTable(
  'blocks',
  { id: idColumn(), blockerId: userColumn(), blockedId: userColumn(), createdAt: createdAtColumn() },
  (table) => [
    unique('blocks_once').on(table.blockerId, table.blockedId),
    index().on(table.blockedId, table.blockerId),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: idColumn(),
    reporterId: userColumn(),
    authorId: userColumn(),
    target: text({ enum: REPORT_TARGETS }).notNull(),
    targetId: uuid().notNull(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    /** With `pictureUrl`, what the reporter saw: the author may edit or delete the original. */
    text: text(),
    pictureUrl: pictureColumn(),
    outcome: text({ enum: ['removed', 'dismissed'] }),
    resolvedAt: timeColumn(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    unique('reports_once').on(table.targetId, table.reporterId),
    index().on(table.reporterId),
    index().on(table.authorId),
    index().on(table.pictureUrl),
    index('reports_open').on(table.id).where(isNull(table.outcome)),
  ],
);
