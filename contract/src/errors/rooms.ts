import type { ErrorTable } from './types.ts';

export const roomsErrors = {} satisfies ErrorTable;
