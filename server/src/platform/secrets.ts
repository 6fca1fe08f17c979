import { createHash, randomBytes } from 'node:crypto';

/** Unguessable, and safe in a URL or a header. */
export const newSecret = (bytes = 32): string => randomBytes(bytes).toString('base64url');

export const hashSecret = (secret: string): string => createHash('sha256').update(secret).digest('base64url');
