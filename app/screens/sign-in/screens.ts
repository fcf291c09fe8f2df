import { CodeScreen } from './code-screen';
import { SignInScreen } from './sign-in-screen';

export const signInScreens = { SignIn: SignInScreen, Code: CodeScreen };
