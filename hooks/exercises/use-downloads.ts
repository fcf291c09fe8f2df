import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/contexts/account-context';
import { useOverlays } from '@/contexts/overlay-context';
import type { Account } from '@/services/account';
import {
  deleteDownloads,
  type Download,
  listDownloads,
  removeDownload,
} from '@/services/exercises/download-service';

import { type Action, useAction } from '../use-action';

const DOWNLOADS_QUERY = { queryKey: ['downloads'] };

export function useDownloads(): UseQueryResult<Download[]> {
  const account = useAccount();
  return useQuery({ ...DOWNLOADS_QUERY, queryFn: () => listDownloads(account) });
}

/** Returns the total size in bytes, or undefined while it loads. See `formatFileSize`. */
export function useDownloadsSize(): number | undefined {
  return useDownloads().data?.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

/** Wraps a change to the audio files. It stays pending until `useDownloads` shows the change. */
export function useDownloadAction<Input = void>(
  changeFiles: (account: Account, input: Input) => Promise<void>,
  onError?: (error: Error) => void,
): Action<Input> {
  const queryClient = useQueryClient();
  return useAction(async (account, input: Input) => {
    await changeFiles(account, input);
    await queryClient.invalidateQueries(DOWNLOADS_QUERY);
  }, onError);
}

/** Asks, then removes the recording of an exercise id, or every recording for null. */
export function useDownloadRemoval(): Action<string | null> {
  const { t } = useTranslation();
  const { showDialog } = useOverlays();
  return useDownloadAction(async (account, exerciseId) => {
    const isConfirmed = await showDialog({
      title: t(exerciseId === null ? 'exercises.removeAllTitle' : 'exercises.removeTitle'),
      message: t('exercises.removeHint'),
      confirmLabel: t('exercises.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await (exerciseId === null ? deleteDownloads(account) : removeDownload(account, exerciseId));
  });
}
