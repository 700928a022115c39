export { PatientLabRoute as default } from '../../../../../src/features/overview/patient-lab-screen';
