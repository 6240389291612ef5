import { takeLaunchUrl } from '@/device/takeLaunchUrl';
import { resolveSystemUrl } from '@/features/navigation/resolveSystemUrl';

/** Expo Router calls this for each URL that the system delivers. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  const launchUrl = takeLaunchUrl();
  // On Android the router stops waiting for the initial URL after 150 ms.
  return resolveSystemUrl(initial ? (launchUrl ?? path) : path, initial);
}
