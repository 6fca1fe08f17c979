export const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'nl', 'pt', 'tr'] as const;
export type Language = (typeof LANGUAGES)[number];
