import type * as english from '../en/rewards';

export const rewards: typeof english.rewards = {
  rewards: {
    title: 'इनाम',
    balance: 'बचे हुए कॉइन',
    rupeeValue: 'किस्त में ₹{{rupees}} की छूट',
    totalEarned: 'कुल कमाए',
    totalRedeemed: 'किस्त में लगाए',
    pendingCoins: '{{coins}} कॉइन किस्त में लगना बाकी',
    segments: {
      ledger: 'हिसाब',
      emiMonths: 'किस्त के महीने',
      referrals: 'मेरे भेजे नाम',
    },
    earnEntry: 'ड्राइवर जोड़ने का इनाम',
    redeemEntry: '{{month}} की किस्त',
    entryStatus: {
      credited: 'मिल गए',
      pending: 'किस्त में लगना बाकी',
      converted: 'किस्त में लग गए',
    },
    emptyLedger: 'अभी कोई कॉइन नहीं',
    emptyMonths: 'अभी किसी किस्त में कॉइन नहीं लगे',
    emptyMonthsHint: 'कॉइन ऑफ़िस लगाता है: 1 कॉइन पर ₹1 की छूट।',
  },
  referrals: {
    refer: 'नया ड्राइवर जोड़ें',
    offer: 'हर नए ड्राइवर के जुड़ने पर आपको {{coins}} कॉइन मिलेंगे।',
    submit: 'भेजें',
    outcome: {
      sent: 'नाम ऑफ़िस को भेज दिया',
      queued: 'सेव हो गया। नेट आते ही चला जाएगा।',
    },
    status: {
      submitted: 'भेज दिया',
      joined: 'जुड़ गए',
      rejected: 'नहीं जुड़े',
    },
    empty: 'अभी कोई नाम नहीं भेजा',
    referredBy: 'भेजने वाले: {{referrer}}',
    signedUp: 'ऐप पर खाता है',
    notSignedUp: 'ऐप पर खाता नहीं',
    markJoined: 'जुड़ गए, कॉइन दें',
    reject: 'मना करें',
    joinQuestion: 'क्या {{referee}} जुड़ गए हैं? {{referrer}} को {{coins}} कॉइन मिलेंगे। यह वापस नहीं होगा।',
    rejectQuestion:
      '{{referrer}} को {{referee}} के कॉइन नहीं मिलेंगे। बाद में जुड़ें तो ड्राइवर के पेज से कॉइन दे सकते हैं।',
  },
  redemptions: {
    redeem: 'किस्त में कॉइन लगाएँ',
    confirm: 'पक्का करें',
    available: 'बचे हुए कॉइन: {{coins}}',
    alreadyRedeemed: 'इस महीने में पहले से लगे कॉइन: {{coins}}',
    previousMonth: 'पिछला महीना',
    nextMonth: 'अगला महीना',
    convert: 'छूट दे दी',
    cancel: 'एंट्री रद्द करें',
    convertQuestion: 'क्या {{name}} की {{month}} की किस्त से ₹{{coins}} कम हो गए हैं? यह वापस नहीं होगा।',
    cancelQuestion: '{{month}} के {{coins}} कॉइन {{name}} को वापस मिल जाएँगे।',
  },
  monthEnd: {
    title: 'महीने का हिसाब',
    steps: 'महीने की बाकी छूट की फ़ाइल निकालें, लोन के खाते में किस्तें कम करें, फिर यहाँ दर्ज करें कि छूट दे दी।',
    export: 'CSV फ़ाइल निकालें',
    contents_one: '{{count}} एंट्री की फ़ाइल, ₹{{rupees}}',
    contents_other: '{{count}} एंट्री की फ़ाइल, ₹{{rupees}}',
    stillPending: '{{count}} अभी बाकी',
    cancelled: 'फ़ाइल निकालने के बाद रद्द हुईं: {{count}}। उनकी छूट न दें। वे “किसने क्या किया” में दिखेंगी।',
    repeatQuestion: 'पिछली फ़ाइल की एंट्री अभी बाकी हैं, इसलिए नई फ़ाइल में वे फिर आएँगी। छूट दो बार न दें।',
    convert: 'फ़ाइल की सारी छूट दे दी',
    convertQuestion: 'क्या इस फ़ाइल की छूट दी जा चुकी है? यह वापस नहीं होगा।',
    empty: 'इस महीने की कोई छूट बाकी नहीं',
  },
};

export const rewardErrors: typeof english.rewardErrors = {
  ALREADY_REFERRED: 'यह नंबर पहले भेजा जा चुका है',
  SELF_REFERRAL: 'आप अपना ही नंबर नहीं भेज सकते।',
  REFEREE_IS_USER: 'इस नंबर का खाता पहले से है।',
  INSUFFICIENT_COINS: 'इतने कॉइन नहीं हैं',
};
