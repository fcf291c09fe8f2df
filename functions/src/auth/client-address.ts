import { isIPv4, isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;
const IPV4_MAPPED_PREFIX = /^::ffff:(?=\d+\.)/i;

/** Requests without a usable address share one limit. */
const UNKNOWN_ADDRESS = 'unknown';

/** One subscriber controls a whole /64, so its addresses count as one. */
function getIpv6Prefix(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const zeros = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  const groups = [...head, ...zeros, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT);
  return `${groups.map((group) => parseInt(group, 16).toString(16)).join(':')}::/64`;
}

/**
 * Returns the address to rate-limit, given the `X-Forwarded-For` header. A client can prepend any
 * entries, so they are counted from the right, where Google's front end appends its peer.
 */
export function getClientAddress(
  forwardedFor: string | undefined,
  trustedProxyCount: number,
): string {
  const entry = forwardedFor?.split(',').at(-1 - trustedProxyCount) ?? '';
  const address = entry.trim().replace(IPV4_MAPPED_PREFIX, '');
  if (isIPv4(address)) return address;
  return isIPv6(address) ? getIpv6Prefix(address) : UNKNOWN_ADDRESS;
}
