export { WellbeingCalendarScreen as default } from '../../../src/features/wellbeing/calendar-screen';
