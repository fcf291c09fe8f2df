import { getInitials } from './initials';

it.each([
  ['Emma Wilson', 'EW'],
  ['  mary jane   watson ', 'MW'],
  ['Emma', 'E'],
  ['王小雨', '小雨'],
  ['🐱 Kitty', '🐱K'],
  ['', ''],
])('returns the initials of "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
