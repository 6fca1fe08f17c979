import type { ErrorTable } from './types.ts';

export const setCardErrors = {
  not_with_yourself: {
    status: 422,
    en: 'You can only do this with another member.',
    de: 'Das geht nur mit einem anderen Mitglied.',
    es: 'Solo puedes hacer esto con otra persona.',
    fr: 'Tu ne peux faire cela qu’avec un autre membre.',
    it: 'Puoi farlo solo con un altro utente.',
    nl: 'Dit kan alleen met een ander lid.',
    pt: 'Você só pode fazer isso com outra pessoa.',
    tr: 'Bunu yalnızca başka bir üyeyle yapabilirsin.',
  },
} satisfies ErrorTable;
