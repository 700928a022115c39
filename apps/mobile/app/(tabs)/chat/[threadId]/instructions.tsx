export { ThreadInstructionsRoute as default } from '../../../../src/features/instructions/instructions-screen';
