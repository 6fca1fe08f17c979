import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { api, idempotent, newId } from '../services/api';
import { errorStatus, isPassing } from '../services/errors';
import { queryRoots } from '../services/queryKeys';

export function useRefreshCredits() {
  const client = useQueryClient();
  return () => {
    void client.invalidateQueries({ queryKey: queryRoots.me });
    void client.invalidateQueries({ queryKey: queryRoots.ledger });
  };
}

/**
 * A POST that costs credits. The same request keeps its key until the server has answered it, so a double tap
 * or a retry is charged once. Too few credits lead to the Credits screen.
 */
export function usePaidAction<Body, Answer>(
  path: string,
  options: { inlineError?: boolean; onSuccess?: (answer: Answer) => void } = {},
) {
  const navigation = useNavigation();
  const refreshCredits = useRefreshCredits();
  const unanswered = useRef<{ body: string; key: string }>(null);

  return useMutation({
    meta: { inlineError: options.inlineError },
    mutationFn: (body: Body) => {
      const text = JSON.stringify(body);
      if (unanswered.current?.body !== text) unanswered.current = { body: text, key: newId() };
      return api.post<Answer>(path, body, idempotent(unanswered.current.key));
    },
    onSuccess: options.onSuccess,
    onSettled: (_answer, error) => {
      if (!isPassing(error) || errorStatus(error) === 500) unanswered.current = null;
      if (errorStatus(error) === 402) navigation.navigate('Credits');
      refreshCredits();
    },
  });
}
