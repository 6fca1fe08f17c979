import type { RefusalCode } from '#contract';

/** The picture cannot be used, for a reason that the person can fix by retaking it. */
export class Refusal extends Error {
  constructor(readonly code: RefusalCode) {
    super(code);
    this.name = 'Refusal';
  }
}

/** For callers to whom a refusal is a result. Any other error is still thrown. */
export const orRefusal = <Result>(work: Promise<Result>): Promise<Result | Refusal> =>
  work.catch((error: unknown) => {
    if (error instanceof Refusal) return error;
    throw error;
  });
