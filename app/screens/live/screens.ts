import { LiveSessionScreen } from './live-session-screen';

export const liveScreens = { LiveSession: LiveSessionScreen };
