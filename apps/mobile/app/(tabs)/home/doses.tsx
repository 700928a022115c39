export { TodayScreen as default } from '../../../src/features/doses/today-screen';
