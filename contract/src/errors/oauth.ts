import type { ErrorTable } from './types.ts';

export const oauthErrors = {
  provider_off: {
    status: 403,
    en: 'This way of signing in isn’t set up on this server. Use your e-mail instead.',
    de: 'Diese Anmeldung ist auf diesem Server nicht eingerichtet. Nutze stattdessen deine E-Mail-Adresse.',
    es: 'Este inicio de sesión no está configurado en este servidor. Usa tu correo.',
    fr: 'Ce mode de connexion n’est pas configuré sur ce serveur. Utilise ton e-mail.',
    it: 'Questo metodo di accesso non è attivo su questo server. Usa la tua e-mail.',
    nl: 'Deze manier van inloggen is niet ingesteld op deze server. Gebruik je e-mailadres.',
    pt: 'Esta forma de entrar não está configurada neste servidor. Use seu e-mail.',
    tr: 'Bu giriş yöntemi bu sunucuda ayarlanmamış. Bunun yerine e-postanı kullan.',
  },
  id_token_invalid: {
    status: 401,
    en: 'We couldn’t confirm that sign-in. Please try again.',
    de: 'Wir konnten die Anmeldung nicht bestätigen. Versuch es noch einmal.',
    es: 'No hemos podido confirmar el inicio de sesión. Inténtalo de nuevo.',
    fr: 'Impossible de confirmer cette connexion. Réessaie.',
    it: 'Non siamo riusciti a confermare l’accesso. Riprova.',
    nl: 'We konden het inloggen niet bevestigen. Probeer het opnieuw.',
    pt: 'Não foi possível confirmar o login. Tente de novo.',
    tr: 'Girişini doğrulayamadık. Lütfen tekrar dene.',
  },
  provider_unreachable: {
    status: 503,
    en: 'The sign-in provider isn’t answering. Try again in a moment.',
    de: 'Der Anmeldedienst antwortet nicht. Versuch es gleich noch einmal.',
    es: 'El proveedor de inicio de sesión no responde. Inténtalo en un momento.',
    fr: 'Le service de connexion ne répond pas. Réessaie dans un instant.',
    it: 'Il servizio di accesso non risponde. Riprova tra poco.',
    nl: 'De inlogdienst reageert niet. Probeer het zo opnieuw.',
    pt: 'O serviço de login não está respondendo. Tente de novo em instantes.',
    tr: 'Giriş hizmeti yanıt vermiyor. Birazdan tekrar dene.',
  },
} satisfies ErrorTable;
