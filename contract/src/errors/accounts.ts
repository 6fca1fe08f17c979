import type { ErrorTable } from './types.ts';

export const accountsErrors = {} satisfies ErrorTable;
