import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

/** Reads the raw payloads, because resolving them would fetch a shared URL. */
export function takeSharedText(): string | null {
  const payloads = getSharedPayloads();
  clearSharedPayloads();
  const payload = payloads.find(({ shareType }) => shareType === 'text' || shareType === 'url');
  return payload?.value ?? null;
}
