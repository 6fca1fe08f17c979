import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Member, ReportRequest } from '#contract';
import { api } from '../services/api';
import { socialKeys } from '../services/socialKeys';
import { usePaged } from './usePaged';

export const useReport = () =>
  useMutation({ mutationFn: (report: ReportRequest) => api.post('/reports', report) });

export function useSetBlocked() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ id, blocked }: { id: string; blocked: boolean }) =>
      (blocked ? api.put : api.delete)<void>(`/blocks/${id}`),
    // A block reaches into cards, comments, counts, search and rooms.
    onSuccess: () => void client.invalidateQueries(),
  });
}

export const useBlockedMembers = () => usePaged<Member>(socialKeys.blocked, '/blocks');
