import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { BillingStatus, CreditTx } from '#contract';
import { billing, type BillingService } from '../services/billing';
import { queryRoots } from '../services/queryKeys';
import { usePaged } from './usePaged';
import { useRefreshCredits } from './usePaidAction';

const PLANS_KEY = ['billing', 'plans'];
const STATUS_KEY = ['billing', 'status'];

export const useLedger = () => usePaged<CreditTx>(queryRoots.ledger, '/credits/ledger');

export const useBillingPlans = () => useQuery({ queryKey: PLANS_KEY, queryFn: billing.getPlans }).data;

export const useSubscription = () =>
  useQuery({ queryKey: STATUS_KEY, queryFn: billing.status }).data?.subscription;

/** Runs a purchase, cancel or restore, then refreshes everything that it may have changed. */
export function useBillingAction(action: (service: BillingService) => Promise<BillingStatus>) {
  const client = useQueryClient();
  const refreshCredits = useRefreshCredits();
  return useMutation({
    mutationFn: () => action(billing),
    onSuccess: (status) => client.setQueryData(STATUS_KEY, status),
    onSettled: refreshCredits,
  });
}
