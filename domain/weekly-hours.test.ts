import {
  listStartTimes,
  listTimeRanges,
  normalizeHours,
  setDayTimes,
  toggleValues,
} from './weekly-hours';

it('lists the half hours of a range without its end', () => {
  expect(listStartTimes({ startTime: '22:30', endTime: '24:00' })).toEqual([
    '22:30',
    '23:00',
    '23:30',
  ]);
});

it('merges consecutive start times in any order into ranges', () => {
  expect(listTimeRanges(['23:30', '09:30', '09:00', '11:00'])).toEqual([
    { startTime: '09:00', endTime: '10:00' },
    { startTime: '11:00', endTime: '11:30' },
    { startTime: '23:30', endTime: '24:00' },
  ]);
});

it('replaces the times of the given weekdays only', () => {
  const weeklySlots = [
    { weekday: 7, startTime: '20:00' },
    { weekday: 2, startTime: '08:00' },
  ];

  expect(setDayTimes(weeklySlots, [1, 2], ['09:00'])).toEqual([
    { weekday: 1, startTime: '09:00' },
    { weekday: 2, startTime: '09:00' },
    { weekday: 7, startTime: '20:00' },
  ]);
});

it.each([
  ['completes a partly present group', [1, 5], [1, 5, 2]],
  ['removes a fully present group', [1, 2, 5], [5]],
])('toggleValues %s', (_, values, expectedValues) => {
  expect(toggleValues(values, [1, 2])).toEqual(expectedValues);
});

it('keeps a past day off while it can still be today in another time zone', () => {
  const daysOff = ['2027-03-20', '2027-03-07', '2027-03-08'];

  expect(normalizeHours({ weeklySlots: [], daysOff }, '2027-03-10').daysOff).toEqual([
    '2027-03-08',
    '2027-03-20',
  ]);
});
