import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { LANGUAGES, type Language } from '#contract';
import { isSignedIn } from './access.ts';

/** The member's language, or else the best one that the client asks for. */
export function languageOf(request: FastifyRequest): Language {
  if (isSignedIn(request)) return request.member.language;
  return (new Negotiator(request).language([...LANGUAGES]) as Language | undefined) ?? 'en';
}
