export { SignInAgainScreen as default } from '../src/features/account/sign-in-again-screen';
