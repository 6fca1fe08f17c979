import type { ErrorTable } from './types.ts';

export const generalErrors = {
  not_found: {
    status: 404,
    en: 'This is no longer available.',
    de: 'Das ist nicht mehr verfügbar.',
    es: 'Esto ya no está disponible.',
    fr: 'Ce contenu n’est plus disponible.',
    it: 'Questo contenuto non è più disponibile.',
    nl: 'Dit is niet meer beschikbaar.',
    pt: 'Isto não está mais disponível.',
    tr: 'Bu içerik artık mevcut değil.',
  },
} satisfies ErrorTable;
