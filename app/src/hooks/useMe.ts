import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { User, UserPatch } from '#contract';
import { api } from '../services/api';
import { queryRoots } from '../services/queryKeys';

/** The signed-in member. The cache holds them from the moment of sign-in. */
export function useMe(): User {
  const { data } = useQuery({ queryKey: queryRoots.me, queryFn: () => api.get<User>('/me') });
  if (!data) throw new Error('useMe needs a signed-in member');
  return data;
}

export function useUpdateMe(meta?: { inlineError: boolean }) {
  const client = useQueryClient();
  return useMutation({
    meta,
    mutationFn: (patch: UserPatch) => api.patch<User>('/me', patch),
    onSuccess: async (user, patch) => {
      await client.cancelQueries({ queryKey: queryRoots.me });
      client.setQueryData(queryRoots.me, user);
      // Earlier looks lose their before picture with the body photo.
      if ('bodyPhotoUrl' in patch) void client.invalidateQueries({ queryKey: queryRoots.tryOns });
    },
  });
}
