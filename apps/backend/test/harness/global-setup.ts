// Built before any test file starts, so that none forks a backend while another rewrites it.
export { buildBackend as setup } from '@glomera/dev/server/build-backend';
