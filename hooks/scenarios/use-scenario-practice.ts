import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount, useStudyPlan } from '@/contexts/account-context';
import { useIsForeground } from '@/contexts/dependencies-context';
import type { Scenario } from '@/domain/content/speaking';
import { type PracticeState, ScenarioPractice } from '@/services/scenarios/scenario-practice';

import { useIsScreenCovered } from '../use-is-screen-covered';

/** Starts the dialogue on mounting, and deletes the recording on unmounting. */
export function useScenarioPractice(scenario: Scenario): [PracticeState, ScenarioPractice] {
  const account = useAccount();
  const { accent } = useStudyPlan();
  const isForeground = useIsForeground();
  const isCovered = useIsScreenCovered();
  const [practice] = useState(() => new ScenarioPractice(account, scenario, accent));

  useEffect(() => {
    void practice.startDialogue();
    return () => void practice.discardRecording();
  }, [practice]);

  // A word's sheet, or a screen that a reminder opens, takes over the audio session.
  useEffect(() => {
    if (!isForeground || isCovered) void practice.suspend();
  }, [practice, isForeground, isCovered]);

  return [useStore(practice.store), practice];
}
