import { orderTopicCards } from './topic-cards';

it.each([
  ['2027-03-09T12:00Z', ['a', 'b', 'c']],
  ['2027-03-10T12:00Z', ['b', 'c', 'a']],
])('starts a session at %s on its own card', (startAt, expected) => {
  expect(orderTopicCards(['a', 'b', 'c'], Date.parse(startAt))).toEqual(expected);
});

it('returns no cards for a topic that has none', () => {
  expect(orderTopicCards([], 0)).toEqual([]);
});
