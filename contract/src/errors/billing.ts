import type { ErrorTable } from './types.ts';

export const billingErrors = {} satisfies ErrorTable;
