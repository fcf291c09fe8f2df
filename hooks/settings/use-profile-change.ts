import type { ProfileChanges } from '@/domain/profile';
import { updateProfile } from '@/services/profile-service';

import { type Action, useAction } from '../use-action';

/** Needs the network. A failure shows in a toast. */
export function useProfileChange(): Action<ProfileChanges> {
  return useAction(updateProfile);
}
