export { ThreadRoute as default } from '../../../../src/features/chat/thread-screen';
