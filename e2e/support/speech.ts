import { expect } from '@playwright/test';
import { findButton } from './actions';

export function installVoice() {
  window.SpeechSynthesisUtterance = class {};
  speechSynthesis.getVoices = () => [{ lang: 'en-IN', voiceURI: 'local', localService: true }];
  speechSynthesis.speak = (utterance) => (window.spokenText = utterance.text);
}

export async function expectSpokenText(page, pattern) {
  await findButton(page, 'Read aloud').click();
  await expect.poll(() => page.evaluate(() => window.spokenText ?? '')).toMatch(pattern);
}
