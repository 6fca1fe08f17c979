import { z } from 'zod';

export const idSchema = z.uuid();
export const idParamsSchema = z.object({ id: idSchema });
export const timeSchema = z.iso.datetime();

/** Paid calls that repeat a key are charged once and get the first answer. */
export const IDEMPOTENCY_HEADER = 'idempotency-key';
export const idempotencyHeadersSchema = z.looseObject({
  [IDEMPOTENCY_HEADER]: z.string().min(1).max(200).optional(),
});
