import { useSyncExternalStore } from 'react';
import { invitePath } from '#contract';
import { incomingLink } from '../services/incomingLink';

const INVITE_LINK = new RegExp(invitePath('([\\w-]+)').slice(1));

/** The code in the invite link that opened the app, for sign-up. */
export function usePendingInviteCode(): string | undefined {
  const link = useSyncExternalStore(incomingLink.subscribe, incomingLink.get);
  return INVITE_LINK.exec(link ?? '')?.[1];
}
