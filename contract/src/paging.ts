import { z } from 'zod';
import { PAGE_SIZE } from './limits.ts';

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(PAGE_SIZE.max).default(PAGE_SIZE.default),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const pageSchema = <Entry extends z.ZodType>(entry: Entry) =>
  z.object({ items: z.array(entry), nextCursor: z.string().nullable() });
export type Page<Entry> = { items: Entry[]; nextCursor: string | null };
