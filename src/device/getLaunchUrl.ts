import { getLinkingURL } from 'expo-linking';

/** Synchronous, unlike the router's own lookup, which times out after 150 ms on Android. */
export function getLaunchUrl(): string | null {
  return getLinkingURL();
}
