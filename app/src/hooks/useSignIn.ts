import { useMutation } from '@tanstack/react-query';
import type { LogIn, Session, SignUp } from '#contract';
import { useSession } from '../contexts/SessionContext';
import { api } from '../services/api';

export function useSignIn() {
  const { signIn } = useSession();
  return useMutation({
    meta: { inlineError: true },
    mutationFn: async (form: SignUp | LogIn) => {
      const isNew = 'handle' in form;
      await signIn(await api.post<Session>(isNew ? '/auth/signup' : '/auth/login', form), {
        askForBodyPhoto: isNew,
      });
    },
  });
}
