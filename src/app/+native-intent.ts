import { getLaunchUrl } from '@/device/getLaunchUrl';

/** Expo Router calls this for each URL that the system delivers. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  // On Android the router stops waiting for the initial URL after 150 ms.
  const url = initial ? (getLaunchUrl() ?? path) : path;
  // shareId gives each share its own editor, also while the previous one is open.
  return url.startsWith('app://expo-sharing') ? `/expo-sharing?shareId=${Date.now()}` : url;
}
