export { VitalScreen as default } from '../../../../src/features/vitals/vital-screen';
