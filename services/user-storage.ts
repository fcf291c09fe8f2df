import type { Database } from './database/database';
import type { ServerAccess } from './firebase/requests';

/** One user's data on both sides: the phone's database and the server. */
export interface UserStorage extends ServerAccess {
  uid: string;
  database: Database;
}
