export { ChatTab as default } from '../../../src/features/chat/chat-tab';
