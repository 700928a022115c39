export { DoseHistoryScreen as default } from '../../../src/features/doses/dose-history-screen';
