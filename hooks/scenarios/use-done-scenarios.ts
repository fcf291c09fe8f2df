import { listDoneScenarioIds } from '@/services/scenarios/scenario-progress-service';

import { useLocalQuery } from '../use-local-query';

export function useDoneScenarioIds(): string[] {
  return useLocalQuery(['doneScenarioIds'], listDoneScenarioIds).data ?? [];
}
