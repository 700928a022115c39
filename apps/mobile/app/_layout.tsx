export { RootLayout as default } from '../src/features/shell/root-layout';
