export { PatientEgfrRoute as default } from '../../../../src/features/overview/patient-egfr-screen';
