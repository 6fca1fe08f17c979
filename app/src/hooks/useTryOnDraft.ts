import { useCallback } from 'react';
import type { TryOn } from '#contract';
import type { GarmentChoice } from '../types/tryOn';
import { useKept } from './useKept';

type Draft = {
  garment?: GarmentChoice;
  /** The job last started here, until its result or failure has been seen. */
  job?: TryOn;
};

/** What stands on the Try-On screen. */
export function useTryOnDraft() {
  const [draft, keep] = useKept<Draft>('tryOnDraft');
  const update = useCallback((change: Draft) => keep((kept) => ({ ...kept, ...change })), [keep]);

  return [draft ?? {}, update] as const;
}
