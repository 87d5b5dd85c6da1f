export const alerts = {
  alerts: {
    kinds: {
      heat_critical: 'Heat alert: {{value}}',
      help_request: 'Needs help: {{value}}',
      heat_spike: 'Heating fast: {{value}}',
    },
    waiting_one: '{{number}} alert is open. A driver may need help.',
    waiting_other: '{{number}} alerts are open. Drivers may need help.',
    openList: 'See the alerts',
    currentValue: 'Now {{value}}',
    lastValue: 'Last reading {{value}}',
    noReading: 'The sensor gives no reading now',
    position: 'Location from {{age}}',
    openPosition: 'Open this location in the maps app',
    repeated: 'asked again {{age}}',
    sms: {
      queued: 'SMS waiting',
      sent: 'SMS sent',
      unconfirmed: 'SMS not confirmed',
      expired: 'SMS expired, not sent',
      template_missing: 'SMS cannot be sent: no registered template',
    },
    acknowledge: 'Acknowledge',
    acknowledged: 'Acknowledged',
    past: 'Past alerts',
    noPast: 'No past alerts.',
  },
};
