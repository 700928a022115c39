export { DevicesScreen as default } from '../../../src/features/privacy/devices-screen';
