export { LockSettingsScreen as default } from '../../../src/features/privacy/lock/lock-settings-screen';
