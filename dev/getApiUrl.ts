import Constants from 'expo-constants';
import { Platform } from 'react-native';

/**
 * The dev server runs on the computer that serves the bundle, so a phone on the LAN finds it.
 * In a browser, `?apiPort=` selects another server on that computer.
 */
export function getApiUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;

  const { hostUri, extra } = Constants.expoConfig ?? {};
  const bundleUrl = new URL(Platform.OS === 'web' ? window.location.href : `http://${hostUri}`);
  return `http://${bundleUrl.hostname}:${bundleUrl.searchParams.get('apiPort') ?? extra?.apiPort}`;
}
