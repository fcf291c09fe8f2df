import { createCallable, type FunctionMap } from '../callable';
import type { ServerDependencies } from '../dependencies';
import type { Job } from '../job';
import { bookSlot } from './book-slot';
import { cancelSession, endSession, joinSession } from './session-actions';
import { closeEndedRooms, markNoShows, stopOverdueSessions } from './session-jobs';
import { publishSlots, refreshTutorCards, saveTutorProfile } from './tutors';

import {
  bookSlotContract,
  cancelSessionContract,
  endSessionContract,
  joinSessionContract,
  saveTutorProfileContract,
} from '@/domain/callables/tutoring';

export const TUTORING_JOBS: Job[] = [
  { name: 'publishSlots', intervalMinutes: 15, run: publishSlots },
  { name: 'refreshTutorCards', intervalMinutes: 5, run: refreshTutorCards },
  { name: 'markNoShows', intervalMinutes: 1, run: markNoShows },
  { name: 'stopOverdueSessions', intervalMinutes: 1, run: stopOverdueSessions },
  { name: 'closeEndedRooms', intervalMinutes: 5, run: closeEndedRooms },
];

export function createTutoringFunctions(dependencies: ServerDependencies): FunctionMap {
  return {
    ...createCallable(dependencies, saveTutorProfileContract, (request, caller) =>
      saveTutorProfile(dependencies, request, caller.uid),
    ),
    ...createCallable(dependencies, bookSlotContract, (request, caller) =>
      bookSlot(dependencies, request, caller),
    ),
    ...createCallable(dependencies, cancelSessionContract, (request, caller) =>
      cancelSession(dependencies, request, caller.uid),
    ),
    ...createCallable(dependencies, joinSessionContract, (request, caller) =>
      joinSession(dependencies, request.sessionId, caller.uid),
    ),
    ...createCallable(dependencies, endSessionContract, (request, caller) =>
      endSession(dependencies, request.sessionId, caller.uid),
    ),
  };
}
