import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { getAvailableVoicesAsync, speak, stop, type Voice } from 'expo-speech';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** A network voice would send the text to its vendor. */
function isOnDevice(voice: Voice & { localService?: boolean }): boolean {
  return voice.localService !== false && !voice.identifier.endsWith('-network');
}

/** Returns a function that reads text aloud, or null when the device has no voice for the language. */
export function useSpeech(): ((text: string) => Promise<void>) | null {
  const { i18n } = useTranslation();
  const { data: voices = [] } = useQuery({
    queryKey: ['voices'],
    queryFn: getAvailableVoicesAsync,
  });
  const candidates = voices.filter(
    (voice) => voice.language.split(/[-_]/)[0] === i18n.language && isOnDevice(voice),
  );
  const voice = candidates.find((candidate) => candidate.language.endsWith('IN')) ?? candidates[0];

  useFocusEffect(useCallback(() => () => void (voice && stop()), [voice]));

  if (!voice) return null;
  return async (text) => {
    await stop();
    speak(text, { language: voice.language, voice: voice.identifier, rate: 0.9 });
  };
}
