export { ReviewedFlagsRoute as default } from '../../../../src/features/flags/reviewed-flags-screen';
