export { InstructionsScreen as default } from '../../../src/features/instructions/instructions-screen';
