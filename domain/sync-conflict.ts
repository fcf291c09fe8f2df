import { USER_COLLECTION_SCHEMAS, type UserCollection } from './user-collections';

/** One version of a document under `users/{uid}/`. */
export interface RecordVersion {
  id: string;
  data: Record<string, unknown>;
  updatedAt: number;
  isDeleted: boolean;
}

export interface UnsyncedVersion extends RecordVersion {
  /** The `updatedAt` of the last server version that this phone saw; null if it saw none. */
  serverUpdatedAt: number | null;
}

function chooseLatest(local: RecordVersion, remote: RecordVersion): RecordVersion {
  return remote.updatedAt >= local.updatedAt ? remote : local;
}

/** A stale phone offers a learned word as new; its answer must not erase the word's stage. */
function resolveProgressConflict(local: RecordVersion, remote: RecordVersion): RecordVersion {
  const localDate = USER_COLLECTION_SCHEMAS.wordProgress.parse(local.data).firstAnsweredOn;
  const remoteDate = USER_COLLECTION_SCHEMAS.wordProgress.parse(remote.data).firstAnsweredOn;
  return !remote.isDeleted && localDate > remoteDate ? remote : chooseLatest(local, remote);
}

/** The later text stays, and carries the other text so that the learner can restore it. */
function resolveDraftConflict(local: UnsyncedVersion, remote: RecordVersion): RecordVersion {
  const winner = chooseLatest(local, remote);
  const loser = winner === remote ? local : remote;
  const losingText = USER_COLLECTION_SCHEMAS.writingDrafts.parse(loser.data).text;
  const isEditOfRemote = local.serverUpdatedAt === remote.updatedAt;
  if (isEditOfRemote || losingText === '' || losingText === winner.data.text) return winner;

  return {
    ...winner,
    data: { ...winner.data, conflictText: losingText },
    updatedAt: winner.updatedAt + 1,
  };
}

/** Returns the version to keep. Anything but `remote` itself still has to be pushed. */
export function resolveConflict(
  collection: UserCollection,
  local: UnsyncedVersion,
  remote: RecordVersion,
): RecordVersion {
  if (collection === 'wordProgress') return resolveProgressConflict(local, remote);
  if (collection === 'writingDrafts') return resolveDraftConflict(local, remote);
  return chooseLatest(local, remote);
}
