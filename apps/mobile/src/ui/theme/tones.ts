export { tones, type Severity, type Tone } from '@glomera/shared';
