import { desc, lt, type Column } from 'drizzle-orm';
import { idSchema, type Page, type PageQuery } from '#contract';
import { AppError } from './errors.ts';

/** The parts of a query for one page, newest first. Its cost does not grow with the list. */
export function keyset(id: Column, { cursor, limit }: PageQuery) {
  if (cursor && !idSchema.safeParse(cursor).success)
    throw new AppError('invalid_request', { field: 'cursor' });
  return {
    where: cursor ? lt(id, cursor) : undefined,
    orderBy: desc(id),
    // The extra row tells whether another page follows.
    limit: limit + 1,
    of: <Row extends { id: string }>(rows: Row[]): Page<Row> => ({
      items: rows.slice(0, limit),
      nextCursor: rows.length > limit ? rows[limit - 1].id : null,
    }),
  };
}
