import type { BillingPlan, BillingPlanId, BillingStatus, Page } from '#contract';
import { api, idempotent, newId } from './api';

/** What a store has to provide. A failed or cancelled purchase rejects, and has changed nothing. */
export interface BillingService {
  /** Empty where nothing can be bought. */
  getPlans(): Promise<BillingPlan[]>;
  purchase(planId: BillingPlanId): Promise<BillingStatus>;
  cancel(): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
  status(): Promise<BillingStatus>;
}

/** A purchase keeps its key until it succeeds, so that trying again after a lost answer counts once. */
const openPurchases = new Map<BillingPlanId, string>();

const status = () => api.get<BillingStatus>('/billing/status');

/** Takes no payment. The server holds the only record, so restoring is reading it again. */
export const billing: BillingService = {
  getPlans: async () => (await api.get<Page<BillingPlan>>('/billing/plans')).items,
  async purchase(planId) {
    const key = openPurchases.get(planId) ?? newId();
    openPurchases.set(planId, key);
    const answer = await api.post<BillingStatus>('/billing/purchase', { planId }, idempotent(key));
    openPurchases.delete(planId);
    return answer;
  },
  cancel: () => api.post<BillingStatus>('/billing/cancel'),
  restore: status,
  status,
};
