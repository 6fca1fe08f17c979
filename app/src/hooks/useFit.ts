import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { Fit, TryOn } from '#contract';
import { api } from '../services/api';
import { haptics } from '../services/haptics';
import { queryRoots } from '../services/queryKeys';
import { preloadResult } from '../services/tryOnJobs';
import { rememberTryOn } from './useTryOns';

/** The controls move at once. One redraw runs at a time, and taps made meanwhile become a single further one. */
export function useFit(tryOn: TryOn) {
  const client = useQueryClient();
  const [wanted, setWanted] = useState<Fit>();
  const latest = useRef<Fit>(null);

  const { mutate } = useMutation({
    scope: { id: `fit.${tryOn.id}` },
    mutationFn: async (fit: Fit) => {
      if (fit !== latest.current) return;
      const redrawn = await api.post<TryOn>(`/tryons/${tryOn.id}/fit`, fit);
      await preloadResult(redrawn);
      rememberTryOn(client, redrawn);
      void client.invalidateQueries({ queryKey: queryRoots.shareLinks });
    },
    onSettled: (_answer, _error, fit) => {
      if (fit === latest.current) setWanted(undefined);
    },
  });

  const fit = wanted ?? tryOn.fit;

  function adjust(change: Partial<Fit>) {
    haptics.select();
    latest.current = { ...fit, ...change };
    setWanted(latest.current);
    mutate(latest.current);
  }

  return { fit, adjust, isRedrawing: wanted !== undefined };
}
