import { z } from 'zod';

/** iOS prints UUIDs in upper case, which SQL would match and JavaScript would not. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timeSchema = z.iso.datetime();

/** Paid calls that repeat a key are charged once and get the first answer. */
export const IDEMPOTENCY_HEADER = 'idempotency-key';
export const idempotencyHeadersSchema = z.looseObject({
  [IDEMPOTENCY_HEADER]: z.string().min(1).max(200).optional(),
});
