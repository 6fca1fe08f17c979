import type { ErrorTable } from './types.ts';

export const picturesErrors = {} satisfies ErrorTable;
