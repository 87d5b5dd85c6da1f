import type * as english from '../en/history';

export const history: typeof english.history = {
  history: {
    title: 'पिछला रिकॉर्ड',
    periods: {
      day: '24 घंटे',
      week: '7 दिन',
      month: '30 दिन',
      year: '1 साल',
    },
    series: {
      socPct: 'बैटरी चार्ज',
      tempC: 'बैटरी की गर्मी',
      distanceKm: 'हर दिन के किलोमीटर',
      runHours: 'हर दिन के घंटे',
      sohPct: 'बैटरी की सेहत',
    },
    lowestHighest: 'सबसे कम {{lowest}} · सबसे ज़्यादा {{highest}}',
    total: 'कुल {{total}}',
    weekTotal: '7 दिन में चली',
    spokenDistance: '{{km}} किलोमीटर',
    noData: 'जानकारी नहीं आई',
    empty: 'इस दौरान गाड़ी से जानकारी नहीं आई।',
  },
};
