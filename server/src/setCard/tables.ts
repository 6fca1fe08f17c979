import { isNotNull, isNull, sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, real, text, unique, uuid } from 'drizzle-orm/pg-core';
import { CATEGORIES, GALLERIES, GARMENT_TYPES } from '#contract';
import { userColumn } from '../accounts/tables.ts';
import { pictureColumn } from '../media/tables.ts';
import { createdAtColumn, idColumn, timeColumn } from '../platform/columns.ts';

/** A post holds its own pictures and words, so it stays whole when what it was made from is deleted. */
export const posts = pgTable(
  'posts',
  {
    id: idColumn(),
    ownerId: userColumn(),
    gallery: text({ enum: GALLERIES }).notNull(),
    mediaUrl: pictureColumn().notNull(),
    thumbhash: text().notNull(),
    aspect: real().notNull(),
    refId: uuid(),
    caption: text(),
    likeCount: integer().notNull().default(0),
    commentCount: integer().notNull().default(0),
    requestKey: text(),
    createdAt: createdAtColumn(),
    /** Set while the deletion can still be undone. */
    deletedAt: timeColumn(),
  },
  (table) => [
    unique('posts_once').on(table.ownerId, table.requestKey),
    index('posts_of_card').on(table.ownerId, table.id).where(isNull(table.deletedAt)),
    index('posts_of_gallery').on(table.ownerId, table.gallery, table.id).where(isNull(table.deletedAt)),
    index('posts_deleted').on(table.deletedAt).where(isNotNull(table.deletedAt)),
    index().on(table.mediaUrl),
  ],
);

const postColumn = () =>
  uuid()
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' });

export const postPieces = pgTable(
  'post_pieces',
  {
    postId: postColumn(),
    position: integer().notNull(),
    imageUrl: pictureColumn().notNull(),
    category: text({ enum: CATEGORIES }).notNull(),
    type: text({ enum: GARMENT_TYPES }),
    brand: text(),
  },
  (table) => [primaryKey({ columns: [table.postId, table.position] }), index().on(table.imageUrl)],
);

export const likes = pgTable(
  'likes',
  { id: idColumn(), postId: postColumn(), userId: userColumn() },
  (table) => [unique('likes_once').on(table.userId, table.postId), index().on(table.postId, table.id)],
);

export const comments = pgTable(
  'comments',
  {
    id: idColumn(),
    postId: postColumn(),
    userId: userColumn(),
    text: text().notNull(),
    requestKey: text(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    unique('comments_once').on(table.userId, table.postId, table.requestKey),
    index().on(table.postId, table.id),
  ],
);

/** What the owner of a post is told. An entry goes when its like or comment does. */
export const activities = pgTable(
  'activities',
  {
    id: idColumn(),
    userId: userColumn(),
    actorId: userColumn(),
    postId: postColumn(),
    likeId: uuid().references(() => likes.id, { onDelete: 'cascade' }),
    commentId: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    unread: boolean().notNull().default(true),
    createdAt: createdAtColumn(),
  },
  (table) => [
    index().on(table.userId, table.id),
    index('activities_unread')
      .on(table.userId)
      .where(sql`${table.unread}`),
    index().on(table.actorId),
    index().on(table.postId),
    index().on(table.likeId),
    index().on(table.commentId),
  ],
);
