export { StartRedirect as default } from '../src/features/shell/start-redirect';
