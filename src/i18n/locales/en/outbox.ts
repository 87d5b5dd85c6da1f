export const outbox = {
  outbox: {
    queued: 'Queued',
    sending: 'Sending {{percent}}%',
    failed: 'Not sent',
    discardQuestion: 'This has not been sent. Remove it from this phone?',
    uncertainDiscardQuestion:
      'This may already have reached the office. Discarding only stops further tries. If it has arrived, it will show in your list.',
    alreadySent: 'This has reached the office in the meantime, so it can no longer be discarded.',
    cancelUpload: 'Stop upload',
  },
};
