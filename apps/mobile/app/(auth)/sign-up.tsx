export { SignUpScreen as default } from '../../src/features/account/sign-up-screen';
