import type { RefusalCode } from '#contract';

/** The picture cannot be used, for a reason that the person can fix by retaking it. */
export class Refusal extends Error {
  constructor(readonly code: RefusalCode) {
    super(code);
    this.name = 'Refusal';
  }
}
