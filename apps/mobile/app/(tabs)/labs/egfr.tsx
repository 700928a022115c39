export { EgfrHistoryScreen as default } from '../../../src/features/egfr/history-screen';
