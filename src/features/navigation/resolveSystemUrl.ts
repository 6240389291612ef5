import uniqueId from 'lodash/uniqueId';

/** Returns the URL to navigate to, or an empty string to stay on the current screen. */
export function resolveSystemUrl(url: string, isLaunch: boolean): string {
  // shareId gives each share its own editor, also while the previous one is open.
  if (url.startsWith('app://expo-sharing')) return `/expo-sharing?shareId=${uniqueId()}`;
  // A link to the tabs would close an open form without asking.
  return !isLaunch && /^app:\/+$/.test(url) ? '' : url;
}
