export { ReportScreen as default } from '../../../../src/features/reports/report-screen';
