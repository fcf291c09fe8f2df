import { DeleteAccountScreen } from './delete-account-screen';

export const accountScreens = { DeleteAccount: DeleteAccountScreen };
