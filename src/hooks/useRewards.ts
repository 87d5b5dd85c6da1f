import type {
  Ledger,
  LedgerEntry,
  Redemption,
  RedemptionQuery,
  Referral,
  ReferralQuery,
} from '../../contracts/schemas/rewards';
import * as api from '../services/api/rewards';
import { useAction, usePagedQuery, type Actions, type PagedQuery } from './useApi';

export function useLedger(userId: string): PagedQuery<LedgerEntry, Ledger> {
  return usePagedQuery('ledger', api.fetchLedger, { userId });
}

export function useReferrals(filter: ReferralQuery): PagedQuery<Referral> {
  return usePagedQuery('referrals', api.fetchReferrals, filter);
}

export function useRedemptions(filter: RedemptionQuery): PagedQuery<Redemption> {
  return usePagedQuery('redemptions', api.fetchRedemptions, filter);
}

export function useRewardActions(): Actions<
  typeof api,
  'decideReferral' | 'createRedemption' | 'cancelRedemption' | 'convertRedemptions'
> {
  return {
    decideReferral: useAction(api.decideReferral),
    createRedemption: useAction(api.createRedemption),
    cancelRedemption: useAction(api.cancelRedemption),
    convertRedemptions: useAction(api.convertRedemptions),
  };
}
