export { PasswordScreen as default } from '../../../src/features/privacy/password-screen';
