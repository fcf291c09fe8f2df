import { type Availability, expandWeeklySlots, isValidTimeZone } from './availability';

function listSlots(availability: Availability, rangeStart: string, rangeEnd: string) {
  return expandWeeklySlots(availability, Date.parse(rangeStart), Date.parse(rangeEnd)).map(
    (instant) => `${new Date(instant).toISOString().slice(0, 16)}Z`,
  );
}

function offerSlot(weekday: number, startTime: string, timeZone = 'America/Toronto') {
  return { timeZone, weeklySlots: [{ weekday, startTime }] };
}

it('moves a Toronto Monday 07:00 from 20:00 to 19:00 in Beijing when DST starts', () => {
  const instants = expandWeeklySlots(
    offerSlot(1, '07:00'),
    Date.parse('2027-03-07'),
    Date.parse('2027-03-21'),
  );

  expect(instants).toEqual([
    Date.parse('2027-03-08T20:00+08:00'),
    Date.parse('2027-03-15T19:00+08:00'),
  ]);
});

it('gives no slot for a time that DST skips', () => {
  expect(listSlots(offerSlot(7, '02:30'), '2027-03-13', '2027-03-16')).toEqual([]);
});

it('gives one slot for a time that DST repeats', () => {
  expect(listSlots(offerSlot(7, '01:30'), '2027-11-06', '2027-11-09')).toEqual([
    '2027-11-07T05:30Z',
  ]);
});

it('gives no second slot when the range starts between the repeated times', () => {
  expect(listSlots(offerSlot(7, '01:30'), '2027-11-07T06:00Z', '2027-11-09')).toEqual([]);
});

it('includes rangeStart and excludes rangeEnd', () => {
  expect(listSlots(offerSlot(1, '00:00', 'UTC'), '2027-01-04', '2027-01-11')).toEqual([
    '2027-01-04T00:00Z',
  ]);
});

it('supports an offset of 45 minutes', () => {
  expect(listSlots(offerSlot(1, '09:00', 'Asia/Kathmandu'), '2027-01-04', '2027-01-05')).toEqual([
    '2027-01-04T03:15Z',
  ]);
});

it("skips a day off by the tutor's own date", () => {
  const availability = { ...offerSlot(1, '22:00'), daysOff: ['2027-01-04'] };

  expect(listSlots(availability, '2027-01-03', '2027-01-17')).toEqual(['2027-01-12T03:00Z']);
});

it('sorts the slots and drops duplicates', () => {
  const weeklySlots = [2, 1, 2].map((weekday) => ({ weekday, startTime: '09:00' }));

  expect(listSlots({ timeZone: 'UTC', weeklySlots }, '2027-01-04', '2027-01-11')).toEqual([
    '2027-01-04T09:00Z',
    '2027-01-05T09:00Z',
  ]);
});

it.each([
  ['Asia/Shanghai', true],
  ['Asia/Nowhere', false],
])('reports the time zone %s as valid: %s', (timeZone, expected) => {
  expect(isValidTimeZone(timeZone)).toBe(expected);
});
