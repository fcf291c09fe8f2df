import { SessionDetailScreen } from './session-detail-screen';
import { TutorScreen } from './tutor-screen';

export const bookingScreens = { Tutor: TutorScreen, SessionDetail: SessionDetailScreen };
