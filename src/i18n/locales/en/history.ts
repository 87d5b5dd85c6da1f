export const history = {
  history: {
    title: 'History',
    periods: {
      day: '24 hours',
      week: '7 days',
      month: '30 days',
      year: '1 year',
    },
    series: {
      socPct: 'Battery charge',
      tempC: 'Battery temperature',
      distanceKm: 'Kilometres per day',
      runHours: 'Hours per day',
      sohPct: 'Battery health',
    },
    lowestHighest: 'Lowest {{lowest}} · highest {{highest}}',
    total: 'Total {{total}}',
    weekTotal: 'Driven in 7 days',
    spokenDistance: '{{km}} kilometres',
    noData: 'No data',
    empty: 'The vehicle sent no data in this period.',
  },
};
