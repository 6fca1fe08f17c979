import { useMutation } from '@tanstack/react-query';
import type { PasswordChange } from '#contract';
import { useSession } from '../contexts/SessionContext';
import { api } from '../services/api';

export const useChangePassword = () =>
  useMutation({
    meta: { inlineError: true },
    mutationFn: (change: PasswordChange) => api.post('/me/password', change),
  });

export function useDeleteAccount() {
  const { signOut } = useSession();
  return useMutation({ mutationFn: () => api.delete('/me'), onSuccess: signOut });
}
