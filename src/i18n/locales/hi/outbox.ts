import type * as english from '../en/outbox';

export const outbox: typeof english.outbox = {
  outbox: {
    queued: 'नेट आने पर जाएगा',
    sending: 'जा रहा है {{percent}}%',
    failed: 'नहीं गया',
    discardQuestion: 'यह अभी भेजा नहीं गया है। इसे फ़ोन से हटा दें?',
    uncertainDiscardQuestion:
      'हो सकता है यह ऑफ़िस पहुँच चुका हो। हटाने से बस दोबारा भेजना रुकेगा। पहुँच गया होगा तो आपकी लिस्ट में दिखेगा।',
    alreadySent: 'यह इस बीच ऑफ़िस पहुँच गया है, इसलिए अब रुक नहीं सकता।',
    cancelUpload: 'भेजना रोकें',
  },
};
