import { skipToken, useQuery } from '@tanstack/react-query';
import type { AnalysisRequest, BrandReading, ItemAnalysis } from '#contract';
import { api } from '../services/api';

const ONCE = { staleTime: Infinity, gcTime: 0, retry: false, meta: { persist: false } } as const;

/** The brand takes longer to read, so it is left to `useSuggestedBrand`. */
export const useItemAnalysis = (url: string | undefined, take: AnalysisRequest['take']) =>
  useQuery({
    ...ONCE,
    queryKey: ['itemAnalysis', url, take],
    networkMode: 'always',
    queryFn: url
      ? () =>
          api.post<ItemAnalysis>('/items/analyse', { url, take, readBrand: false } satisfies AnalysisRequest)
      : skipToken,
  });

/** Null until it is read, and when it cannot be: the member can always type it. */
export function useSuggestedBrand(cutoutUrl: string | undefined): string | null {
  const { data } = useQuery({
    ...ONCE,
    queryKey: ['brand', cutoutUrl],
    queryFn: cutoutUrl ? () => api.post<BrandReading>('/items/read-brand', { url: cutoutUrl }) : skipToken,
  });
  return data?.brand ?? null;
}
