import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { TryOn, TryOnRequest } from '#contract';
import { errorStatus, isPassing } from '../services/errors';
import { haptics } from '../services/haptics';
import { followTryOn, isRunning } from '../services/tryOnJobs';
import { usePaidAction, useRefreshCredits } from './usePaidAction';
import { useTryOnDraft } from './useTryOnDraft';
import { rememberTryOn, useTryOns } from './useTryOns';

const RECONNECT_MS = 2000;

/** Starts a try-on and follows it, also one that was left running when the app closed. */
export function useTryOnJob(onDone: (tryOn: TryOn) => void) {
  const client = useQueryClient();
  const refreshCredits = useRefreshCredits();
  const [draft, updateDraft] = useTryOnDraft();
  const { running } = useTryOns();
  const job = draft.job ?? running;

  const start = usePaidAction<TryOnRequest, TryOn>('/tryons', {
    inlineError: true,
    onSuccess: (started) => updateDraft({ job: started }),
  });

  const following = useQuery({
    queryKey: ['tryOnJob', job?.id],
    queryFn: ({ signal }) => job && followTryOn(job, (step) => updateDraft({ job: step }), signal),
    enabled: job !== undefined && job.status !== 'failed',
    retry: (_failures, error) => isPassing(error),
    retryDelay: RECONNECT_MS,
    gcTime: 0,
    meta: { persist: false },
  });

  const finish = useEffectEvent((ended: TryOn) => {
    rememberTryOn(client, ended);
    updateDraft({ job: ended.status === 'failed' ? ended : undefined });
    if (ended.status === 'done') {
      haptics.success();
      onDone(ended);
    } else {
      haptics.failure();
      refreshCredits();
    }
  });
  useEffect(() => following.data && finish(following.data), [following.data]);

  // The job was deleted on another device.
  const isGone = errorStatus(following.error) === 404;
  useEffect(() => {
    if (isGone) updateDraft({ job: undefined });
  }, [isGone, updateDraft]);

  const failed = job?.status === 'failed' ? job : undefined;
  return {
    generate: (request: TryOnRequest) => {
      haptics.tap();
      updateDraft({ job: undefined });
      start.mutate(request);
    },
    clearFailure: () => {
      start.reset();
      if (failed) updateDraft({ job: undefined });
    },
    isBusy: start.isPending || (job !== undefined && !failed && !isGone),
    stage: job && isRunning(job) ? job.stage : null,
    isReconnecting: following.failureCount > 0 || following.isPaused,
    refusal: start.error,
    failed,
  };
}

export type TryOnJob = ReturnType<typeof useTryOnJob>;
