import { onlineManager } from '@tanstack/react-query';
import { createContext, use, useEffect, useSyncExternalStore, type PropsWithChildren } from 'react';
import { watchConnection } from '../services/connection';

const ConnectionContext = createContext(true);

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);

export function ConnectionProvider({ children }: PropsWithChildren) {
  useEffect(watchConnection, []);
  const isOnline = useSyncExternalStore(subscribe, () => onlineManager.isOnline());
  return <ConnectionContext value={isOnline}>{children}</ConnectionContext>;
}

export const useIsOnline = () => use(ConnectionContext);
