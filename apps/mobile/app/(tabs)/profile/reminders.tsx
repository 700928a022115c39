export { RemindersScreen as default } from '../../../src/features/reminders/reminders-screen';
