export { ExportScreen as default } from '../../../src/features/reports/export-screen';
