export const REWARD_ERRORS = {
  ALREADY_REFERRED: [409, 'Already referred'],
  SELF_REFERRAL: [422, 'You cannot refer your own number'],
  REFEREE_IS_USER: [422, 'This number already has an account'],
  REFERRAL_LIMIT_REACHED: [422, 'The limit is 20 undecided referrals and 40 attempts in 24 hours'],
  INSUFFICIENT_COINS: [422, 'Insufficient coins'],
  EMI_EXCEEDED: [
    422,
    'The redemptions of a month would exceed emiAmount; undo or reverse one first',
  ],
  ALREADY_EXPORTED: [409, 'The entry is in an export; reverse it instead'],
  ENTRY_REVERSED: [409, 'The entry has been reversed'],
  NOTHING_TO_EXPORT: [409, 'The month has no unexported entry or reversal'],
} as const;
