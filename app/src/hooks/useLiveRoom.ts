import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { RoomClient, roomSocketPath, type Message, type Page, type RoomSnapshot } from '#contract';
import { api } from '../services/api';
import { openSocket } from '../services/sockets';
import { roomKeys } from './useRooms';
import { useStayConnected } from './useStayConnected';

const REMEMBER_EVERY_MS = 3000;

/** A room as it changes. What was last seen of it stays on the device, for reading offline. */
export function useLiveRoom(roomId: string) {
  const cache = useQueryClient();
  const client = useMemo(
    () =>
      new RoomClient({
        connect: () => openSocket(roomSocketPath(roomId)),
        fetchMessages: (cursor) =>
          api.get<Page<Message>>(`/rooms/${roomId}/messages`, { params: { cursor } }),
        remembered: cache.getQueryData<RoomSnapshot | null>(roomKeys.snapshot(roomId)) ?? undefined,
      }),
    [cache, roomId],
  );
  useStayConnected(client);
  const state = useSyncExternalStore(client.subscribe, client.getState);

  useEffect(() => {
    const key = roomKeys.snapshot(roomId);
    let remembered = client.getState().content;
    function remember() {
      const { content } = client.getState();
      if (content !== remembered) cache.setQueryData(key, content);
      remembered = content;
    }
    const timer = setInterval(remember, REMEMBER_EVERY_MS);
    return () => {
      clearInterval(timer);
      remember();
      void cache.invalidateQueries({ queryKey: roomKeys.list });
    };
  }, [cache, client, roomId]);

  return { client, ...state };
}
