export { OverviewRoute as default } from '../../../../src/features/overview/overview-screen';
