import { AppError } from '@/domain/app-error';
import type { Exercise } from '@/domain/content/exercise';

import type { Account } from '../account';
import type { AudioFile, DownloadSource } from '../device/audio-files';
import { requestServer } from '../firebase/requests';
import { loadQuestionSet, type StoredQuestionSet } from './question-set-service';

export interface Download extends AudioFile {
  exerciseId: string;
}

type AudioStorage = Pick<Account, 'audioFiles' | 'uid'>;

/** Ends the exercise id in a file name. Exercise ids consist of letters, digits and hyphens. */
const ID_TERMINATOR = '_';

/** Returns a name that changes with the recording. iOS infers the format from its extension. */
export function getDownloadFileName(exerciseId: string, questionSet: StoredQuestionSet): string {
  const { audioFileName, audioUrl, publishedAt } = questionSet;
  const urlExtension = audioUrl?.match(/^[^?#]*\.(m4a|mp4|aac|wav)(?:$|[?#])/i)?.[1] ?? 'mp3';
  return `${exerciseId}${ID_TERMINATOR}${audioFileName ?? `${publishedAt}.${urlExtension}`}`;
}

export async function listDownloads({ audioFiles, uid }: AudioStorage): Promise<Download[]> {
  return (await audioFiles.list(uid)).map((file) => ({
    ...file,
    exerciseId: file.fileName.slice(0, file.fileName.indexOf(ID_TERMINATOR)),
  }));
}

/** Only the app's own function receives the ID token. */
async function getDownloadSource(
  account: Account,
  exerciseId: string,
  audioUrl: string | null,
): Promise<DownloadSource> {
  if (audioUrl !== null) return { url: audioUrl, headers: {} };

  const { auth, functionsUrl } = account.firebase;
  const idToken = await requestServer(account, async () => {
    await auth.authStateReady();
    if (!auth.currentUser) throw new AppError('signed-out');
    return auth.currentUser.getIdToken();
  });
  return {
    url: `${functionsUrl}/exerciseAudio?exerciseId=${exerciseId}`,
    headers: { Authorization: `Bearer ${idToken}` },
  };
}

/** Deletes the recordings of `exerciseId`, except the one named `keptFileName`. */
export async function removeDownload(
  storage: AudioStorage,
  exerciseId: string,
  keptFileName?: string,
): Promise<void> {
  for (const download of await listDownloads(storage)) {
    if (download.exerciseId !== exerciseId || download.fileName === keptFileName) continue;
    await storage.audioFiles.delete(storage.uid, download.fileName);
  }
}

/** Stores the questions and the recording, replacing any earlier copy of the recording. */
export async function downloadExercise(account: Account, exercise: Exercise): Promise<void> {
  if (!account.deviceStatus.getState().isOnline) throw new AppError('offline');
  const questionSet = await loadQuestionSet(account, exercise);
  const fileName = getDownloadFileName(exercise.id, questionSet);
  const source = await getDownloadSource(account, exercise.id, questionSet.audioUrl);
  try {
    await account.audioFiles.download(account.uid, fileName, source);
  } catch (error) {
    const { isOnline } = account.deviceStatus.getState();
    throw new AppError(isOnline ? 'audio-failed' : 'offline', {}, error);
  }
  await removeDownload(account, exercise.id, fileName);
}

/** Deletes every recording of the user. */
export function deleteDownloads({ audioFiles, uid }: AudioStorage): Promise<void> {
  return audioFiles.deleteAll(uid);
}
