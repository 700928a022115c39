export { PatientVitalRoute as default } from '../../../../../src/features/overview/patient-vital-screen';
