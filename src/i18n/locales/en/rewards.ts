export const rewards = {
  rewards: {
    title: 'Rewards',
    balance: 'Coin balance',
    rupeeValue: 'Worth ₹{{rupees}} off an EMI',
    totalEarned: 'Total earned',
    totalRedeemed: 'Total redeemed',
    pendingCoins: '{{coins}} awaiting conversion',
    segments: {
      ledger: 'Ledger',
      emiMonths: 'EMI months',
      referrals: 'My referrals',
    },
    earnEntry: 'Referral reward',
    redeemEntry: 'EMI for {{month}}',
    entryStatus: {
      credited: 'Credited',
      pending: 'Pending',
      converted: 'Converted',
    },
    emptyLedger: 'No coins yet',
    emptyMonths: 'No coins used for an EMI yet',
    emptyMonthsHint: 'The office applies your coins: 1 coin is ₹1 off.',
  },
  referrals: {
    refer: 'Refer a driver',
    offer: 'You get {{coins}} coins for each driver who joins.',
    submit: 'Send referral',
    outcome: {
      sent: 'Referral sent',
      queued: 'Saved. It will be sent as soon as the internet allows.',
    },
    status: {
      submitted: 'Submitted',
      joined: 'Joined',
      rejected: 'Rejected',
    },
    empty: 'No referrals yet',
    referredBy: 'Referred by {{referrer}}',
    signedUp: 'Has signed up',
    notSignedUp: 'Not signed up',
    markJoined: 'Mark joined',
    reject: 'Reject',
    joinQuestion:
      'Has {{referee}} joined? {{referrer}} gets {{coins}} coins. This cannot be undone.',
    rejectQuestion:
      "{{referrer}} gets no coins for {{referee}}. You can still mark it joined later, on the driver's page.",
  },
  redemptions: {
    redeem: 'Redeem coins',
    confirm: 'Confirm redemption',
    available: 'Balance: {{coins}} coins',
    alreadyRedeemed: 'Already redeemed for this month: {{coins}} coins',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    convert: 'Mark converted',
    cancel: 'Undo entry',
    convertQuestion:
      'Has ₹{{coins}} been taken off the {{month}} EMI of {{name}}? This cannot be undone.',
    cancelQuestion: '{{coins}} coins for {{month}} go back to {{name}}.',
  },
  monthEnd: {
    title: 'Month end',
    steps:
      "Export the month's pending redemptions, take them off the EMIs in your loan records, then mark them converted here.",
    export: 'Export CSV',
    contents_one: 'File with {{count}} entry, ₹{{rupees}}',
    contents_other: 'File with {{count}} entries, ₹{{rupees}}',
    stillPending: '{{count}} still pending',
    cancelled:
      'Undone since this export: {{count}}. Give no discount for those; the audit log lists them.',
    repeatQuestion:
      'Entries of an earlier export are still pending, so the new file repeats them. Do not give a discount twice.',
    convert: 'Mark exported as converted',
    convertQuestion: 'Have the discounts in this file been given? This cannot be undone.',
    empty: 'No pending redemptions for this month',
  },
};

export const rewardErrors = {
  ALREADY_REFERRED: 'Already referred',
  SELF_REFERRAL: 'You cannot refer your own number.',
  REFEREE_IS_USER: 'This number already has an account.',
  INSUFFICIENT_COINS: 'Insufficient coins',
};
