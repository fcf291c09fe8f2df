import { type Scenario, type ScenarioLine, type Topic, topicSchema } from './content/speaking';

/** The scenarios that share a tile, basic level first. */
export interface Situation {
  id: string;
  title: string;
  topic: Topic;
  scenarios: Scenario[];
}

function compareLevels(first: Scenario, second: Scenario): number {
  return Number(first.level === 'advanced') - Number(second.level === 'advanced');
}

/** Groups `scenarios` by `situation`, in topic order. The lowest level names the group. */
export function groupBySituation(scenarios: Scenario[]): Situation[] {
  const situations = new Map<string, Situation>();
  for (const scenario of [...scenarios].sort(compareLevels)) {
    const { situation: id, title, topic } = scenario;
    const situation = situations.get(id) ?? { id, title, topic, scenarios: [] };
    situation.scenarios.push(scenario);
    situations.set(id, situation);
  }
  return topicSchema.options.flatMap((topic) =>
    [...situations.values()].filter((situation) => situation.topic === topic),
  );
}

/** Returns the index of the learner's first line from `startIndex` on, or `lines.length`. */
export function findLearnerLineIndex(lines: ScenarioLine[], startIndex: number): number {
  const lineIndex = lines.findIndex(
    (line, index) => index >= startIndex && line.speaker === 'learner',
  );
  return lineIndex === -1 ? lines.length : lineIndex;
}
