export { ApiClient } from '@glomera/dev/server/api-client';
export * from './chat';
export { refusal } from './refusal';
export * from './sample-files';
export * from './sample-records';
export { START, TestApi, useApi } from './test-api';
export { TestSocket } from './test-socket';
export { PASSWORD, TestUser } from './test-user';
export { times } from './times';
