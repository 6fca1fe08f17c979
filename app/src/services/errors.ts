import { isErrorCode, type ErrorBody, type ErrorCode, type ErrorParams } from '#contract';
import { i18n } from './i18n';

export class ApiError extends Error {
  /** Undefined when no answer came. */
  readonly status: number | undefined;
  readonly code: ErrorCode | undefined;
  readonly params: ErrorParams | undefined;

  constructor(status: number | undefined, body?: ErrorBody) {
    super(body?.message ?? `The server answered ${status ?? 'nothing'}`);
    this.status = status;
    this.code = body && isErrorCode(body.code) ? body.code : undefined;
    this.params = body?.params;
  }
}

export const errorCode = (error: unknown) => (error instanceof ApiError ? error.code : undefined);

export const errorStatus = (error: unknown) => (error instanceof ApiError ? error.status : undefined);

/** True where the same request may well work a moment later. */
export const isPassing = (error: unknown): boolean =>
  error instanceof ApiError && (error.status === undefined || error.status >= 500 || error.status === 429);

export const codeText = (code: string | null | undefined, params?: ErrorParams): string =>
  code && isErrorCode(code)
    ? i18n.t(code, { ns: 'errors', replace: params ?? {} })
    : i18n.t('errors.unexpected');

/** What to tell the member, in their language. */
export function errorText(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('errors.unexpected');
  return error.status === undefined ? i18n.t('errors.unreachable') : codeText(error.code, error.params);
}
