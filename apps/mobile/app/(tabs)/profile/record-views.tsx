export { RecordViewsScreen as default } from '../../../src/features/privacy/record-views-screen';
