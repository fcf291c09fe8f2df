import { AvailabilityScreen } from './availability-screen';
import { CardEditorScreen } from './card-editor-screen';
import { FeedbackFormScreen } from './feedback-form-screen';
import { TutorSessionScreen } from './tutor-session-screen';

export const teachingScreens = {
  CardEditor: CardEditorScreen,
  Availability: AvailabilityScreen,
  TutorSession: TutorSessionScreen,
  FeedbackForm: FeedbackFormScreen,
};
