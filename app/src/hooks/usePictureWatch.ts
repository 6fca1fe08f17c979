import { useCallback, useState } from 'react';
import type { PictureState } from '../contexts/PictureWatchContext';

/** For a view that is captured: whether the pictures in it are drawn. Use `attempt` as its key, so `retry` loads them anew. */
export function usePictureWatch() {
  const [states, setStates] = useState<Record<string, PictureState>>({});
  const [attempt, setAttempt] = useState(0);
  const report = useCallback(
    (id: string, state: PictureState) => setStates((known) => ({ ...known, [id]: state })),
    [],
  );
  const all = Object.values(states);
  const hasFailed = all.includes('failed');

  return {
    report,
    attempt,
    retry: () => setAttempt(attempt + 1),
    hasFailed,
    isLoading: !hasFailed && all.includes('loading'),
  };
}
