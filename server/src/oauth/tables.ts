import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { OAUTH_PROVIDERS } from '#contract';
import { userColumn } from '../accounts/tables.ts';
import { timeColumn } from '../platform/columns.ts';

export const identities = pgTable(
  'identities',
  {
    provider: text({ enum: OAUTH_PROVIDERS }).notNull(),
    subject: text().notNull(),
    userId: userColumn(),
    /** Apple's, kept only to revoke it when the account is deleted. */
    refreshToken: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

export const nonces = pgTable('nonces', { hash: text().primaryKey(), expiresAt: timeColumn().notNull() });

/** Apple tokens of deleted accounts, until Apple has confirmed that they are revoked. */
export const pendingRevocations = pgTable('pending_revocations', { refreshToken: text().primaryKey() });
