import type { ErrorTable } from './types.ts';

export const setCardErrors = {} satisfies ErrorTable;
