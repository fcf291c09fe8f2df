import { getClientAddress } from './client-address';

it.each([
  ['203.0.113.7', 0, '203.0.113.7'],
  ['192.0.2.1, 192.0.2.2,203.0.113.7', 0, '203.0.113.7'],
  ['192.0.2.1, 203.0.113.7, 198.51.100.1', 1, '203.0.113.7'],
  ['::ffff:203.0.113.7', 0, '203.0.113.7'],
  ['2001:0DB8:0:1:a:b:c:d', 0, '2001:db8:0:1::/64'],
  ['2001:db8::1:0:0:0:1', 0, '2001:db8:0:1::/64'],
  ['2001:db8::', 0, '2001:db8:0:0::/64'],
  ['203.0.113.7', 1, 'unknown'],
  ['not an address', 0, 'unknown'],
  [undefined, 0, 'unknown'],
])('reads %j behind %i proxies as %s', (forwardedFor, trustedProxyCount, expected) => {
  expect(getClientAddress(forwardedFor, trustedProxyCount)).toBe(expected);
});
