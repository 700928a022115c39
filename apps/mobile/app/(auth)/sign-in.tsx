export { SignInScreen as default } from '../../src/features/account/sign-in-screen';
