export { MedsScreen as default } from '../../../src/features/meds/meds-screen';
