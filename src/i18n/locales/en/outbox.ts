export const outbox = {
  outbox: {
    queued: 'Queued',
    sending: 'Sending {{percent}}%',
    failed: 'Not sent',
    discardQuestion: 'This has not been sent. Remove it from this phone?',
  },
};
