import type { ErrorTable } from './types.ts';

export const tryOnErrors = {} satisfies ErrorTable;
