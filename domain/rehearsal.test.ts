import { suggestScenario } from './rehearsal';

const SCENARIOS = [
  { id: 'meeting-basic', topic: 'workplace', level: 'basic' },
  { id: 'airport-advanced', topic: 'travel', level: 'advanced' },
  { id: 'airport-basic', topic: 'travel', level: 'basic' },
] as const;

function markDone(doneIds: string[]) {
  return SCENARIOS.map((scenario) => ({ ...scenario, isDone: doneIds.includes(scenario.id) }));
}

it.each([
  [[], 'airport-basic'],
  [['airport-basic'], 'airport-advanced'],
  [['airport-advanced'], 'airport-basic'],
  [['airport-basic', 'airport-advanced'], 'airport-advanced'],
])('with %j done, suggests %s for the travel topic', (doneIds, expectedId) => {
  expect(suggestScenario(markDone(doneIds), 'travel')?.id).toBe(expectedId);
});

it('suggests nothing for a topic without scenarios', () => {
  expect(suggestScenario(markDone([]), 'daily')).toBeNull();
});
