import { useQuery } from '@tanstack/react-query';
import type { GapAnalysis } from '#contract';
import { api } from '../services/api';
import { queryRoots } from '../services/queryKeys';

/** Kept under the items' key, so that any change to the closet refreshes it. */
export const useGaps = () =>
  useQuery({ queryKey: [...queryRoots.items, 'gaps'], queryFn: () => api.get<GapAnalysis>('/gaps') });
