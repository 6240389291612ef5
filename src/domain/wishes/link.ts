import { countCharacters, MAX_LINK_LENGTH } from '../limits';

// Links are matched with patterns, because Expo's URL class accepts hosts that browsers reject.
const SCHEME_PATTERN = /^https?:\/\//i;
/** Captures the user information, the host and the port. */
const AUTHORITY_PATTERN = /^https?:\/\/([^/?#\\@]*@)?(\[[^\]]*\]|[^/?#:]+)(?::(\d+))?(?:[/?#]|$)/i;
const WHITESPACE_OR_CONTROL_PATTERN = /[\s\u0000-\u001f\u007f-\u009f]/;
/** The two Unicode ranges hold the letters of internationalized hosts and omit CJK punctuation. */
const HOST_LABEL_PATTERN = /^[\w\u00c0-\u1fff\u3005\u3041-\udfff-]+$/;
const IPV6_PATTERN = /^\[(?:[\da-f]{0,4}:){2,7}[\da-f]{0,4}\]$/i;
const MAX_PORT = 65_535;

function isValidHost(host: string): boolean {
  if (IPV6_PATTERN.test(host)) return true;
  const labels = host.replace(/\.$/, '').split('.');
  const isIpv4 = /^\d+$/.test(labels[labels.length - 1] ?? '');
  return isIpv4
    ? labels.length === 4 && labels.every((label) => /^\d+$/.test(label) && Number(label) <= 255)
    : labels.every((label) => HOST_LABEL_PATTERN.test(label));
}

/** Returns text as an http(s) link, or null when it is not one. A bare host gets `https://`. */
export function normalizeLink(text: string): string | null {
  const trimmedText = text.trim();
  const hasScheme = SCHEME_PATTERN.test(trimmedText);
  // Android resolves a browser only for a lower-case scheme.
  const link = hasScheme
    ? trimmedText.replace(SCHEME_PATTERN, (scheme) => scheme.toLowerCase())
    : `https://${trimmedText}`;
  if (WHITESPACE_OR_CONTROL_PATTERN.test(link) || countCharacters(link) > MAX_LINK_LENGTH) {
    return null;
  }

  const [, userInfo, host, port = '0'] = AUTHORITY_PATTERN.exec(link) ?? [];
  if (host === undefined || !isValidHost(host) || Number(port) > MAX_PORT) return null;

  // Without a scheme, a single word or an email address is not a link.
  const isBareHost = userInfo === undefined && /\../.test(host);
  return hasScheme || isBareHost ? link : null;
}

/** Returns the host of a normalized link for display: lower case, without `www.` or port. */
export function getLinkHost(link: string): string {
  const [, , host = link] = AUTHORITY_PATTERN.exec(link) ?? [];
  return host.toLowerCase().replace(/^www\./, '');
}
