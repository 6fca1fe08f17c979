import {
  ERRORS,
  errorTexts,
  type ErrorBody,
  type ErrorCode,
  type ErrorParams,
  type Language,
} from '#contract';
import { createTranslator } from './texts.ts';

const translate = createTranslator(errorTexts);

/** A refusal that the member is told about. */
export class AppError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly params?: ErrorParams,
    options?: ErrorOptions,
  ) {
    super(translate('en', code, params), options);
    this.status = ERRORS[code].status;
  }

  toBody(language: Language): ErrorBody {
    return { code: this.code, message: translate(language, this.code, this.params), params: this.params };
  }
}

/** What is missing and what is someone else's look the same. */
export function found<Value>(value: Value | null | undefined): Value {
  if (value === undefined || value === null) throw new AppError('not_found');
  return value;
}

/** The driver's error behind a failed query. */
export const databaseCause = (error: unknown): { code?: string; constraint?: string } =>
  error instanceof Error && error.cause instanceof Object ? error.cause : {};

export const violates = (error: unknown, constraint: string): boolean =>
  databaseCause(error).constraint === constraint;
