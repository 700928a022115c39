export { LabScreen as default } from '../../../../src/features/labs/lab-screen';
