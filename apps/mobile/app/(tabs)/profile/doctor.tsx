export { MyDoctorScreen as default } from '../../../src/features/links/my-doctor-screen';
