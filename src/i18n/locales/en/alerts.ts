export const alerts = {
  alerts: {
    kinds: {
      heat_critical: 'Heat alert: {{value}}',
      help_request: 'Needs help: {{value}}',
      heat_spike: 'Heating fast: {{value}}',
    },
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
