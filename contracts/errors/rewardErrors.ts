export const REWARD_ERRORS = {
  ALREADY_REFERRED: [409, 'Already referred'],
  SELF_REFERRAL: [422, 'You cannot refer your own number'],
  REFEREE_IS_USER: [422, 'This number already has an account'],
  INSUFFICIENT_COINS: [422, 'Insufficient coins'],
} as const;
