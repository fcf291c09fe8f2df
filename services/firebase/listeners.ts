import {
  type DocumentReference,
  type DocumentSnapshot,
  onSnapshot,
  type Query,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type { z } from 'zod';

import type { AppError } from '@/domain/app-error';

import { toAppError } from './requests';

export interface Observer<T> {
  onData(data: T): void;
  onError(error: AppError): void;
}

export type Unsubscribe = () => void;

// The server's confirmation of a snapshot changes only its metadata.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Firestore also reports its cache, which is empty offline, and writes that may never arrive. */
function isConfirmed({ fromCache, hasPendingWrites }: SnapshotMetadata): boolean {
  return !fromCache && !hasPendingWrites;
}

/** Parses the fields of `snapshot`, with its `id` added. */
export function parseSnapshot<T>(snapshot: DocumentSnapshot, schema: z.ZodType<T>): T {
  return schema.parse({ id: snapshot.id, ...snapshot.data({ serverTimestamps: 'estimate' }) });
}

function notifyObserver<T>(observer: Observer<T>, parseData: () => T): void {
  try {
    observer.onData(parseData());
  } catch (error) {
    observer.onError(toAppError(error));
  }
}

/** Reports the server's version of a document, or null if it does not exist. */
export function watchDocument<T>(
  reference: DocumentReference,
  schema: z.ZodType<T>,
  observer: Observer<T | null>,
): Unsubscribe {
  return onSnapshot(reference, LISTEN_OPTIONS, {
    next: (snapshot) => {
      if (!isConfirmed(snapshot.metadata)) return;
      notifyObserver(observer, () => (snapshot.exists() ? parseSnapshot(snapshot, schema) : null));
    },
    error: (error) => observer.onError(toAppError(error)),
  });
}

/** Reports the server's result for `query`. */
export function watchQuery<T>(
  query: Query,
  schema: z.ZodType<T>,
  observer: Observer<T[]>,
): Unsubscribe {
  return onSnapshot(query, LISTEN_OPTIONS, {
    next: (snapshot) => {
      if (!isConfirmed(snapshot.metadata)) return;
      notifyObserver(observer, () => snapshot.docs.map((item) => parseSnapshot(item, schema)));
    },
    error: (error) => observer.onError(toAppError(error)),
  });
}
