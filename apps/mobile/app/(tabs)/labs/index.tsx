export { LabsScreen as default } from '../../../src/features/labs/labs-screen';
