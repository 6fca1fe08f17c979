import type { ErrorTable } from './types.ts';

export const closetErrors = {} satisfies ErrorTable;
