import type { ErrorTable } from './types.ts';

export const billingErrors = {
  billing_off: {
    status: 403,
    en: 'This server doesn’t offer purchases. Ask the person who runs it for Premium.',
    de: 'Auf diesem Server sind keine Käufe möglich. Frag die Person, die ihn betreibt, nach Premium.',
    es: 'Este servidor no admite compras. Pide Premium a quien lo administra.',
    fr: 'Ce serveur ne propose pas d’achats. Demande Premium à la personne qui le gère.',
    it: 'Questo server non prevede acquisti. Chiedi Premium a chi lo gestisce.',
    nl: 'Op deze server kun je niets kopen. Vraag de beheerder om Premium.',
    pt: 'Este servidor não oferece compras. Peça o Premium a quem o administra.',
    tr: 'Bu sunucuda satın alma yapılamıyor. Premium için sunucunun yöneticisine başvur.',
  },
} satisfies ErrorTable;
