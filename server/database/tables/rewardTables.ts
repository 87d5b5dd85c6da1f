import type { Generated } from 'kysely';
import type { CoinEntryStatus, CoinEntryType, ReferralStatus } from '../../../contracts/enums';
import type { SequencedRow } from './sequencedRow';

export interface RewardTables {
  referrals: SequencedRow & {
    referrerId: string;
    refereeName: string;
    refereePhone: string | null;
    refereePhoneHash: Buffer;
    refereeUserId: string | null;
    city: string;
    status: Generated<ReferralStatus>;
    createdAt: Generated<string>;
    decidedAt: string | null;
  };
  coinEntries: SequencedRow & {
    userId: string;
    type: CoinEntryType;
    coins: number;
    referralId: string | null;
    emiMonth: string | null;
    status: CoinEntryStatus;
    note: Generated<string>;
    createdAt: Generated<string>;
    createdBy: string;
  };
  redemptionExports: SequencedRow & {
    emiMonth: string | null;
    entryIds: string[];
    totalCoins: number;
    createdAt: Generated<string>;
    createdBy: string;
  };
  coinBalances: { userId: string; totalEarned: number; totalRedeemed: number };
}
