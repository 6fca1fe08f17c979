import type { ErrorTable } from './types.ts';

export const oauthErrors = {} satisfies ErrorTable;
