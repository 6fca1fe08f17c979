import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { LANGUAGES, type Language } from '#contract';
import { isSignedIn } from './access.ts';

/** The member's language, or else the best one that the client asks for. */
export function languageOf(request: FastifyRequest, fallback: Language = 'en'): Language {
  if (isSignedIn(request)) return request.member.language;
  // With no preference, the first of the list is chosen.
  return (new Negotiator(request).language([fallback, ...LANGUAGES]) as Language | undefined) ?? fallback;
}
