import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount, useStudyPlan } from '@/contexts/account-context';
import { useIsForeground } from '@/contexts/dependencies-context';
import { useOverlayState } from '@/contexts/overlay-context';
import type { Scenario } from '@/domain/content/speaking';
import { type PracticeState, ScenarioPractice } from '@/services/scenarios/scenario-practice';

/** Starts the dialogue on mounting, and deletes the recording on unmounting. */
export function useScenarioPractice(scenario: Scenario): [PracticeState, ScenarioPractice] {
  const account = useAccount();
  const { accent } = useStudyPlan();
  const isForeground = useIsForeground();
  const isSheetOpen = useOverlayState().sheetCount > 0;
  const [practice] = useState(() => new ScenarioPractice(account, scenario, accent));

  useEffect(() => {
    void practice.startDialogue();
    return () => void practice.discardRecording();
  }, [practice]);

  // A word's sheet has its own pronunciation, which takes over the audio session.
  useEffect(() => {
    if (!isForeground || isSheetOpen) void practice.suspend();
  }, [practice, isForeground, isSheetOpen]);

  return [useStore(practice.store), practice];
}
