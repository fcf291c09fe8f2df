import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/contexts/account-context';
import { LiveCall, type LiveCallState } from '@/services/tutoring/live-call';
import type { VideoProvider } from '@/services/video/video-provider';

import { useErrorToast } from '../use-action';

/** Runs the call of `sessionId` for as long as the calling component is mounted. */
export function useLiveCall(
  provider: VideoProvider,
  sessionId: string,
): { call: LiveCall; state: LiveCallState } {
  const account = useAccount();
  const showErrorToast = useErrorToast();
  const [call] = useState(() => new LiveCall(account, provider, sessionId, showErrorToast));
  useEffect(() => call.open(), [call]);
  return { call, state: useStore(call.store) };
}
