import { LegalScreen } from './legal-screen';

export const legalScreens = { Legal: LegalScreen };
