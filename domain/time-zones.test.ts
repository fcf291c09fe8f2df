import { describeTimeZone, getTimeZoneLabel, searchTimeZones } from './time-zones';

it.each([
  ['Beijing', 'Asia/Shanghai'],
  [' ＴＯＲＯＮＴＯ ', 'America/Toronto'],
  ['sao paulo', 'America/Sao_Paulo'],
  ['America/New_York', 'America/New_York'],
  ['Calcutta', 'Asia/Kolkata'],
  ['Cape Town, South Africa', 'Africa/Johannesburg'],
])('finds one zone for "%s"', (searchText, expectedTimeZone) => {
  expect(searchTimeZones(searchText).map(({ timeZone }) => timeZone)).toEqual([expectedTimeZone]);
});

it('finds nothing for an unknown location', () => {
  expect(searchTimeZones('Atlantis')).toEqual([]);
});

it('describes a zone by its deprecated alias', () => {
  expect(describeTimeZone('Asia/Calcutta')).toMatch(/^India Time · /);
});

it.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['UTC', 'UTC'],
  ['Etc/GMT-8', 'GMT+8'],
])('labels %s as %s', (timeZone, expectedLabel) => {
  expect(getTimeZoneLabel(timeZone)).toBe(expectedLabel);
});
