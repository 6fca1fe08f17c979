import type { Language } from '#contract';

/** One namespace. English sets the keys, and a language that lacks one does not compile. */
export type Translations<English> = Record<Language, English>;
