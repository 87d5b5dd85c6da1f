export const alerts = {
  alerts: {
    kinds: {
      heat_critical: 'Heat alert: {{value}}',
      heat_spike: 'Heating fast: {{value}}',
    },
    currentValue: 'Now {{value}}',
    lastValue: 'Last reading {{value}}',
    noReading: 'The sensor gives no reading now',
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
