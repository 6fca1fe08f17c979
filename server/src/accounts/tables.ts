import { index, pgTable, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { LANGUAGES } from '#contract';
import { pictureColumn } from '../media/tables.ts';
import { createdAtColumn, idColumn, timeColumn } from '../platform/columns.ts';

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    email: text().unique('users_email_unique'),
    passwordHash: text(),
    handle: text().notNull().unique('users_handle_unique'),
    displayName: text().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    bodyPhotoUrl: pictureColumn(),
    avatarUrl: pictureColumn(),
    coverUrl: pictureColumn(),
    referralCode: text().notNull().unique('users_referral_code_unique'),
    referredBy: uuid().references((): AnyPgColumn => users.id, { onDelete: 'set null' }),
    createdAt: createdAtColumn(),
  },
  (table) => [
    index('users_handle_prefix').on(table.handle.op('text_pattern_ops')),
    index().on(table.bodyPhotoUrl),
    index().on(table.avatarUrl),
    index().on(table.coverUrl),
    index().on(table.referredBy),
  ],
);

/** A member whose deletion takes the row with it. */
export const userColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    userId: userColumn(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    expiresAt: timeColumn().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);
