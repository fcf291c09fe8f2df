import type { ServerDependencies } from '@/functions/src/dependencies';

/** An account that `npm run dev` creates. It signs in with the code that the inbox prints. */
export interface TestLogin {
  contact: string;
  description: string;
  /** Adds data to the account, which has an empty profile and an empty wallet. */
  populate?(dependencies: ServerDependencies, uid: string): Promise<void>;
}
