import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { OauthProvider } from '#contract';
import type { Context } from '../platform/context.ts';
import { AppError } from '../platform/errors.ts';
import { describeProviders } from './providers.ts';

const CLOCK_TOLERANCE_SECONDS = 60;
/** An unknown key id refetches the provider's keys at most this often. */
const REFETCH_PAUSE_MS = 1000;

const claimsSchema = z.object({ sub: z.string().min(1), nonce: z.string(), name: z.string().optional() });
export type Claims = z.infer<typeof claimsSchema>;

const keySets = new Map<string, JWTVerifyGetKey>();

function keysAt(url: string): JWTVerifyGetKey {
  const keys = keySets.get(url) ?? createRemoteJWKSet(new URL(url), { cooldownDuration: REFETCH_PAUSE_MS });
  keySets.set(url, keys);
  return async (header, token) => {
    try {
      return await keys(header, token);
    } catch (cause) {
      if (cause instanceof errors.JWKSNoMatchingKey || cause instanceof errors.JWKSMultipleMatchingKeys)
        throw cause;
      throw new AppError('provider_unreachable', undefined, { cause });
    }
  };
}

export async function verifyIdToken(ctx: Context, provider: OauthProvider, idToken: string): Promise<Claims> {
  const { issuers, audiences, keysUrl } = describeProviders(ctx.config)[provider];
  if (audiences.length === 0) throw new AppError('provider_off');
  try {
    const { payload } = await jwtVerify(idToken, keysAt(keysUrl), {
      algorithms: ['RS256'],
      issuer: issuers,
      audience: audiences,
      requiredClaims: ['exp'],
      currentDate: ctx.clock.now(),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    return claimsSchema.parse(payload);
  } catch (cause) {
    throw cause instanceof AppError ? cause : new AppError('id_token_invalid', undefined, { cause });
  }
}
