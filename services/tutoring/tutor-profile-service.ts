import { saveTutorProfileContract } from '@/domain/callables/tutoring';
import { type TutorProfile, tutorProfileSchema } from '@/domain/tutor';

import { callFunction, type ServerAccess } from '../firebase/requests';

/** Replaces the caller's card and availability, and publishes its slots. */
export function saveTutorProfile(
  access: ServerAccess,
  profile: TutorProfile,
): Promise<{ openSlotCount: number }> {
  return callFunction(access, saveTutorProfileContract, tutorProfileSchema.parse(profile));
}
