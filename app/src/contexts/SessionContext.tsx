import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, use, useCallback, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import type { Session } from '#contract';
import { createQueryClient, openAccountCache, type AccountCache } from '../services/accountCache';
import { api, setCredentials } from '../services/api';
import { i18n } from '../services/i18n';
import { forgetIncomingLink } from '../services/incomingLink';
import { expireToast, showToast } from '../services/notices';
import { forgetPictures } from '../services/pictures';
import { readSession, removeSession, storeSession } from '../services/sessionStore';

type Account = { id: string; cache: AccountCache; asksForBodyPhoto: boolean };

type SessionValue = {
  stage: 'signedOut' | 'bodyPhoto' | 'home';
  signIn: (session: Session, options?: { askForBodyPhoto: boolean }) => Promise<void>;
  leaveBodyPhoto: () => void;
  signOut: () => Promise<void>;
};

const SessionContext = createContext<SessionValue | null>(null);

async function eraseFromDevice(cache: AccountCache) {
  setCredentials(undefined);
  await Promise.all([removeSession(), cache.erase(), forgetPictures()]);
}

export function SessionProvider({ children }: PropsWithChildren) {
  const [account, setAccount] = useState<Account | null>();
  const [signedOutClient] = useState(createQueryClient);

  const enter = useCallback(({ token, user }: Session, asksForBodyPhoto: boolean) => {
    const cache = openAccountCache(user);
    const onRejected = () => {
      void eraseFromDevice(cache);
      setAccount(null);
      showToast({ message: i18n.t('session.expired') });
    };
    setCredentials({ token, onRejected });
    setAccount({ id: user.id, cache, asksForBodyPhoto });
  }, []);

  useEffect(() => {
    void readSession()
      .catch(() => null)
      .then((stored) => (stored ? enter(stored, false) : setAccount(null)));
  }, [enter]);

  const value = useMemo<SessionValue>(
    () => ({
      stage: account ? (account.asksForBodyPhoto ? 'bodyPhoto' : 'home') : 'signedOut',
      signIn: async (session, options) => {
        await storeSession(session);
        enter(session, options?.askForBodyPhoto ?? false);
      },
      leaveBodyPhoto: () => setAccount((current) => current && { ...current, asksForBodyPhoto: false }),
      signOut: async () => {
        if (!account) return;
        expireToast();
        // Signing out works offline too. The token then runs out by itself.
        api.post('/auth/logout').catch(() => undefined);
        await eraseFromDevice(account.cache);
        setAccount(null);
        forgetIncomingLink();
      },
    }),
    [account, enter],
  );

  if (account === undefined) return null;
  return (
    <SessionContext value={value}>
      {account ? (
        <PersistQueryClientProvider
          key={account.id}
          client={account.cache.client}
          persistOptions={account.cache.persistOptions}
          // The last changes before a restart may not have been written, so nothing restored counts as fresh.
          onSuccess={() => account.cache.client.invalidateQueries({ refetchType: 'none' })}
        >
          {children}
        </PersistQueryClientProvider>
      ) : (
        <QueryClientProvider client={signedOutClient}>{children}</QueryClientProvider>
      )}
    </SessionContext>
  );
}

export function useSession() {
  const value = use(SessionContext);
  if (!value) throw new Error('useSession needs a SessionProvider');
  return value;
}
