import type { TryOn, TryOnRequest } from '#contract';
import { personPhoto } from '../../../fixtures/person.ts';
import { expectOk, type Client } from './client.ts';

/** Gives the member a body photo, and returns its url. */
export async function addBodyPhoto(member: Client, photo?: Uint8Array): Promise<string> {
  const bodyPhotoUrl = await member.upload(photo ?? (await personPhoto()));
  expectOk(await member.patch('/me', { bodyPhotoUrl }));
  return bodyPhotoUrl;
}

export const fromPhoto = (garmentRef: string): TryOnRequest => ({ garmentSource: 'photo', garmentRef });

/** Follows a try-on as the app does, until it is done or failed, or `isEnough`. */
export async function follow(
  member: Client,
  tryOn: TryOn,
  isEnough?: (tryOn: TryOn) => boolean,
): Promise<TryOn> {
  if (tryOn.status === 'done' || tryOn.status === 'failed' || isEnough?.(tryOn)) return tryOn;
  const stage = tryOn.stage ? `&stage=${tryOn.stage}` : '';
  return follow(member, expectOk(await member.get<TryOn>(`/tryons/${tryOn.id}?wait=20${stage}`)), isEnough);
}

export const startTryOn = async (member: Client, request: TryOnRequest): Promise<TryOn> =>
  expectOk(await member.post<TryOn>('/tryons', request));

export const tryOnToEnd = async (member: Client, request: TryOnRequest): Promise<TryOn> =>
  follow(member, await startTryOn(member, request));
