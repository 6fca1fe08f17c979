import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { AppError } from '../errors.ts';
import { toAppError } from '../toAppError.ts';
import { languageOf } from './language.ts';

export const BODY_LIMIT_KILOBYTES = 256;

function describe(error: Error & Partial<FastifyError>): AppError {
  if (error.validation) {
    const [{ instancePath, message = '' }] = error.validation;
    const field = instancePath.slice(1).replaceAll('/', '.') || String(error.validationContext);
    return new AppError('invalid_request', { field, reason: message });
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new AppError('request_too_large', { max: BODY_LIMIT_KILOBYTES });
  }
  if (error.statusCode && error.statusCode < 500) {
    return new AppError('invalid_request', { field: 'request', reason: error.message });
  }
  return toAppError(error);
}

export function answerError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = describe(error);
  if (refusal.status >= 500) request.log.error({ err: error }, `${request.routeOptions.url} failed`);
  void reply
    .code(refusal.status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send(refusal.toBody(languageOf(request)));
}
