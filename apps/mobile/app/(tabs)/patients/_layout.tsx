export {
  StackLayout as default,
  TAB_STACK_SETTINGS as unstable_settings,
} from '../../../src/features/shell/stack-layout';
