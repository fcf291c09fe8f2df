import type { Scenario, Topic } from './content/speaking';

type Candidate = Pick<Scenario, 'topic' | 'level'> & { isDone: boolean };

/** Picks the easiest unfinished scenario on `topic`, or else the hardest finished one. */
export function suggestScenario<Item extends Candidate>(
  scenarios: Item[],
  topic: Topic,
): Item | null {
  const matches = scenarios.filter((scenario) => scenario.topic === topic);
  const unfinished = matches.filter(({ isDone }) => !isDone);
  return (
    unfinished.find(({ level }) => level === 'basic') ??
    unfinished[0] ??
    matches.find(({ level }) => level === 'advanced') ??
    matches[0] ??
    null
  );
}
