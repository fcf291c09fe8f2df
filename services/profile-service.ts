import { doc, updateDoc } from 'firebase/firestore';

import { type Profile, type ProfileChanges, profileSchema } from '@/domain/profile';
import { STUDY_PLAN_ID, type StudyPlan } from '@/domain/study-plan';
import { EMPTY_WALLET, type Wallet, walletSchema } from '@/domain/wallet';

import type { Account } from './account';
import { getLocalValue, type LocalValue, setLocalValue } from './database/local-values';
import { getRecord } from './database/records';
import { type Unsubscribe, watchDocument } from './firebase/listeners';
import { requestServer, toAppError } from './firebase/requests';
import { LAST_SYNCED_AT } from './sync/sync-engine';

const CACHED_PROFILE: LocalValue<Profile> = { key: 'profile', schema: profileSchema };
const CACHED_WALLET: LocalValue<Wallet> = { key: 'wallet', schema: walletSchema };

/** What the phone knows of the user, available offline. */
export interface UserState {
  profile: Profile;
  wallet: Wallet;
  /** Null until onboarding, and for tutors. */
  plan: StudyPlan | null;
}

export async function getWallet({ database }: Account): Promise<Wallet> {
  return (await getLocalValue(database, CACHED_WALLET)) ?? EMPTY_WALLET;
}

/** Returns null until this phone's first sync completes, so a missing plan is the server's word. */
export async function getUserState(account: Account): Promise<UserState | null> {
  const { database } = account;
  const [lastSyncedAt, profile, wallet, plan] = await Promise.all([
    getLocalValue(database, LAST_SYNCED_AT),
    getLocalValue(database, CACHED_PROFILE),
    getWallet(account),
    getRecord(database, 'studyPlans', STUDY_PLAN_ID),
  ]);
  return lastSyncedAt === null || profile === null ? null : { profile, wallet, plan };
}

/** Keeps the cached profile and wallet equal to the server's. */
export function watchProfileAndWallet(account: Account, onProfileDeleted: () => void): Unsubscribe {
  const { database, firebase, sync, uid } = account;
  const onError = (error: unknown): void => sync.activity.setState({ error: toAppError(error) });
  const cacheValue = <T>(localValue: LocalValue<T>, value: T): void => {
    database
      .write('user', (transaction) => setLocalValue(transaction, localValue, value))
      .catch(onError);
  };

  const unsubscribeProfile = watchDocument(doc(firebase.firestore, 'users', uid), profileSchema, {
    onData: (profile) => (profile ? cacheValue(CACHED_PROFILE, profile) : onProfileDeleted()),
    onError,
  });
  const unsubscribeWallet = watchDocument(doc(firebase.firestore, 'wallets', uid), walletSchema, {
    onData: (wallet) => cacheValue(CACHED_WALLET, wallet ?? EMPTY_WALLET),
    onError,
  });
  return () => {
    unsubscribeProfile();
    unsubscribeWallet();
  };
}

/** Needs the network: the profile is not a local-first record. */
export async function updateProfile(account: Account, changes: ProfileChanges): Promise<void> {
  const reference = doc(account.firebase.firestore, 'users', account.uid);
  await requestServer(account, () => updateDoc(reference, changes));
}
