import type { Language } from '../languages.ts';

/** Error codes with their HTTP status and what to tell the member. `{{name}}` stands for a parameter. */
export type ErrorTable<Code extends string = string> = Record<
  Code,
  { status: number } & Record<Language, string>
>;
