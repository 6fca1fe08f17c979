import { z } from 'zod';
import type { Language } from '../languages.ts';
import { accountsErrors } from './accounts.ts';
import { billingErrors } from './billing.ts';
import { closetErrors } from './closet.ts';
import { generalErrors } from './general.ts';
import { oauthErrors } from './oauth.ts';
import { picturesErrors } from './pictures.ts';
import { roomsErrors } from './rooms.ts';
import { setCardErrors } from './setCard.ts';
import { tryOnErrors } from './tryOn.ts';

export const ERRORS = {
  ...generalErrors,
  ...accountsErrors,
  ...oauthErrors,
  ...picturesErrors,
  ...tryOnErrors,
  ...closetErrors,
  ...setCardErrors,
  ...roomsErrors,
  ...billingErrors,
};
export type ErrorCode = keyof typeof ERRORS;

export const isErrorCode = (code: string): code is ErrorCode => Object.hasOwn(ERRORS, code);

/** One language's texts, as an i18next namespace. */
export const errorTexts = (language: Language) =>
  Object.fromEntries(Object.entries(ERRORS).map(([code, texts]) => [code, texts[language]])) as Record<
    ErrorCode,
    string
  >;

const errorParamsSchema = z.record(z.string(), z.union([z.string(), z.number()]));
export type ErrorParams = z.infer<typeof errorParamsSchema>;

export const errorBodySchema = z
  .object({ code: z.string(), message: z.string(), params: errorParamsSchema.optional() })
  .meta({ id: 'Error' });
export type ErrorBody = z.infer<typeof errorBodySchema>;
