import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins.js';

function withMapsKey(config: ExpoConfig): ExpoConfig {
  const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_API_KEY;
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { ...config.extra, hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  };
}

function assertSecureApiUrl(): void {
  if (!process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error('A release build needs EXPO_PUBLIC_API_URL with an https:// address');
  }
}

/** The checks run when a native project is generated; the browser build needs neither setting. */
export default function configureRelease({ config }: ConfigContext): ExpoConfig {
  const androidConfig = withAndroidManifest(withMapsKey(config as ExpoConfig), (manifestConfig) => {
    assertSecureApiUrl();
    if (!process.env.ANDROID_MAPS_API_KEY)
      throw new Error('An Android release build needs ANDROID_MAPS_API_KEY');
    return manifestConfig;
  });
  return withInfoPlist(androidConfig, (plistConfig) => {
    assertSecureApiUrl();
    plistConfig.modResults.NSAppTransportSecurity = { NSAllowsArbitraryLoads: false };
    // Added for the development client, which a release does not contain.
    delete plistConfig.modResults.NSLocalNetworkUsageDescription;
    delete plistConfig.modResults.NSBonjourServices;
    return plistConfig;
  });
}
