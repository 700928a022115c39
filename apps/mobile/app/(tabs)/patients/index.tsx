export { PatientListScreen as default } from '../../../src/features/patients/patient-list-screen';
