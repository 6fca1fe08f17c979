import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { TryOn } from '#contract';
import type { GarmentChoice } from '../types/tryOn';

type Draft = {
  garment?: GarmentChoice;
  /** The job last started here, until its result or failure has been seen. */
  job?: TryOn;
};

const DRAFT_KEY = ['tryOnDraft'];

/** What stands on the Try-On screen. It lives in the account's cache, so it outlasts a restart. */
export function useTryOnDraft() {
  const client = useQueryClient();
  const { data } = useQuery<Draft>({ queryKey: DRAFT_KEY, queryFn: skipToken });
  const update = useCallback(
    (change: Draft) => void client.setQueryData<Draft>(DRAFT_KEY, (draft) => ({ ...draft, ...change })),
    [client],
  );
  return [data ?? {}, update] as const;
}
