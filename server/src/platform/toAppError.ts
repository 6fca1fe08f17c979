import { PICTURE_MAX_MEGAPIXELS } from '#contract';
import { Refusal } from '#engine';
import { AppError, databaseCause } from './errors.ts';

const FOREIGN_KEY_VIOLATION = '23503';

/** What to tell the member about anything that was thrown. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (error instanceof Refusal) {
    const params = error.code === 'picture_too_many_pixels' ? { max: PICTURE_MAX_MEGAPIXELS } : undefined;
    return new AppError(error.code, params);
  }
  // What the request refers to was deleted while it ran.
  if (databaseCause(error).code === FOREIGN_KEY_VIOLATION) return new AppError('not_found');
  return new AppError('internal');
}
