import { z } from 'zod';

/**
 * Any reply means that the account is closed. `isFinished` is false when a job removes the rest.
 * Repeating the call, as after a timeout, is refused with `signed-out`, which means the same.
 */
export const deleteAccountContract = {
  name: 'deleteAccount',
  requestSchema: z.object({}),
  responseSchema: z.object({ isFinished: z.boolean() }),
};
