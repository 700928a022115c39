export { StackLayout as default } from '../../src/features/shell/stack-layout';

export const unstable_settings = { anchor: 'welcome' };
