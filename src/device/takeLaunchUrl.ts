import { clearInitialURL, getLinkingURL } from 'expo-linking';

/** Returns the last URL once. Android would otherwise replay it when the activity is recreated. */
export function takeLaunchUrl(): string | null {
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}
