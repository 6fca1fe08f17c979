import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { NewCanvasObject, NewRoom, Room, RoomInvite } from '#contract';
import { api } from '../services/api';
import { queryRoots } from '../services/queryKeys';
import { usePaged } from './usePaged';

export const roomKeys = {
  list: [...queryRoots.rooms, 'list'],
  invites: [...queryRoots.rooms, 'invites'],
  preview: (code: string) => [...queryRoots.rooms, 'preview', code],
  snapshot: (roomId: string) => [...queryRoots.rooms, 'snapshot', roomId],
};

export const useRooms = () => usePaged<Room>(roomKeys.list, '/rooms');

export const useRoomInvites = () => usePaged<RoomInvite>(roomKeys.invites, '/rooms/invites');

function useRoomsMutation<Request, Answer>(
  mutationFn: (request: Request) => Promise<Answer>,
  meta?: { inlineError: boolean },
) {
  const client = useQueryClient();
  return useMutation({
    mutationFn,
    meta,
    onSettled: () => void client.invalidateQueries({ queryKey: queryRoots.rooms }),
  });
}

const INLINE = { inlineError: true };

export const useCreateRoom = () =>
  useRoomsMutation((room: NewRoom) => api.post<Room>('/rooms', room), INLINE);

export const useJoinRoom = () =>
  useRoomsMutation((inviteCode: string) => api.post<Room>('/rooms/join', { inviteCode }), INLINE);

export const useAcceptInvite = () =>
  useRoomsMutation((inviteId: string) => api.post<Room>(`/rooms/invites/${inviteId}/accept`), INLINE);

export const useDeclineInvite = () =>
  useRoomsMutation((inviteId: string) => api.delete(`/rooms/invites/${inviteId}`));

export const useInviteBuddies = (roomId: string) =>
  useRoomsMutation((buddyIds: string[]) => api.post(`/rooms/${roomId}/invites`, { buddyIds }), INLINE);

export const useCloseRoom = () =>
  useRoomsMutation((roomId: string) => api.post<Room>(`/rooms/${roomId}/close`));

export const useLeaveRoom = () => useRoomsMutation((roomId: string) => api.post(`/rooms/${roomId}/leave`));

export const addToCanvas = (roomId: string, object: NewCanvasObject) =>
  api.post(`/rooms/${roomId}/objects`, object);

export const useAddToCanvas = (meta?: { inlineError: boolean }) =>
  useMutation({
    meta,
    mutationFn: ({ roomId, ...object }: NewCanvasObject & { roomId: string }) => addToCanvas(roomId, object),
  });
