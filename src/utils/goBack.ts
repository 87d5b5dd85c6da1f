import { router } from 'expo-router';

/** Returns to the previous screen, or to `fallbackPath` when the screen was opened by its URL. */
export function goBack(fallbackPath = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackPath);
}
