import { useMutation, useQuery } from '@tanstack/react-query';
import type { OauthProviders, OauthSignIn, Session } from '#contract';
import { useLanguage } from '../contexts/LanguageContext';
import { useSession } from '../contexts/SessionContext';
import { api } from '../services/api';
import { availableSignIns, type AskProvider } from '../services/oauth';

/** The ways to sign in that both this server and this device offer. */
export const useOauthProviders = () =>
  useQuery({
    queryKey: ['oauthProviders'],
    queryFn: async () => availableSignIns(await api.get<OauthProviders>('/auth/providers')),
  }).data;

export function useOauthSignIn(inviteCode?: string) {
  const { signIn } = useSession();
  const { language } = useLanguage();
  return useMutation({
    mutationFn: async (ask: AskProvider) => {
      const { nonce } = await api.post<{ nonce: string }>('/auth/nonce');
      const proof = await ask(nonce);
      if (!proof) return;
      const session = await api.post<Session>('/auth/oauth', {
        ...proof,
        language,
        inviteCode,
      } satisfies OauthSignIn);
      await signIn(session, { askForBodyPhoto: !session.user.bodyPhotoUrl });
    },
  });
}
