import type { RefusalCode } from '#contract';
import type { Engine } from '#engine';

export type Call = { method: keyof Engine; args: unknown[] };
export type Answer = { result: unknown } | { refusal: RefusalCode } | { failure: string };
