export { MedicationDetailScreen as default } from '../../../src/features/meds/detail-screen';
