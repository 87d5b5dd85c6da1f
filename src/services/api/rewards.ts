import type { Page, PageQuery } from '../../../contracts/schemas/common';
import type {
  BulkConversionResult,
  CoinEntry,
  Ledger,
  LedgerEntry,
  Redemption,
  RedemptionCreation,
  RedemptionExport,
  RedemptionQuery,
  Referral,
  ReferralQuery,
} from '../../../contracts/schemas/rewards';
import type { Bytes } from '../../platform/types';
import type { HttpClient } from './httpClient';

export function fetchLedger(
  http: HttpClient,
  query: PageQuery & { userId: string },
): Promise<Ledger & Page<LedgerEntry>> {
  return http.get<Ledger>('/coins', query).then((ledger) => ({ ...ledger, items: ledger.entries }));
}

export function fetchReferrals(http: HttpClient, query: ReferralQuery): Promise<Page<Referral>> {
  return http.get('/referrals', query);
}

export function decideReferral(
  http: HttpClient,
  referralId: string,
  decision: 'join' | 'reject',
): Promise<Referral> {
  return http.post(`/referrals/${referralId}/${decision}`);
}

export function fetchRedemptions(
  http: HttpClient,
  query: RedemptionQuery,
): Promise<Page<Redemption>> {
  return http.get('/redemptions', query);
}

export function createRedemption(
  http: HttpClient,
  creation: RedemptionCreation,
  idempotencyKey: string,
): Promise<CoinEntry> {
  return http.post('/redemptions', creation, { idempotencyKey });
}

export function cancelRedemption(http: HttpClient, entryId: string): Promise<void> {
  return http.delete(`/redemptions/${entryId}`);
}

export function convertRedemptions(
  http: HttpClient,
  entryIds: string[],
): Promise<BulkConversionResult> {
  return http.post('/coins/convert', { entryIds });
}

export function downloadRedemptionCsv(http: HttpClient, emiMonth: string): Promise<Bytes> {
  return http.downloadFile('/exports/redemptions', { emiMonth });
}

export function fetchOpenExports(
  http: HttpClient,
  query: RedemptionQuery,
): Promise<Page<RedemptionExport>> {
  return http.get('/redemption-exports', query);
}

export function convertExport(http: HttpClient, exportId: string): Promise<BulkConversionResult> {
  return http.post(`/redemption-exports/${exportId}/convert`);
}
