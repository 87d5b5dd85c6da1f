import type * as english from '../en/outbox';

export const outbox: typeof english.outbox = {
  outbox: {
    queued: 'नेट आने पर जाएगा',
    sending: 'जा रहा है {{percent}}%',
    failed: 'नहीं गया',
    discardQuestion: 'यह अभी भेजा नहीं गया है। इसे फ़ोन से हटा दें?',
  },
};
