import type { Language } from '#contract';

/** One namespace. English sets the keys and stands in for a language that lacks one. */
export type Translations<English> = { en: English } & Partial<Record<Language, English>>;
