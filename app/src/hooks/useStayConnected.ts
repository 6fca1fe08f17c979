import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../contexts/ConnectionContext';

/** Runs a socket while the device is online. Coming back to the app skips what is left of a backoff. */
export function useStayConnected(socket: { start(): void; stop(): void }) {
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    socket.start();
    const unsubscribe = focusManager.subscribe((isFocused) => isFocused && socket.start());
    return () => {
      unsubscribe();
      socket.stop();
    };
  }, [socket, isOnline]);
}
