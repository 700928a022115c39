export { InstructionEditorRoute as default } from '../../../../src/features/instructions/instruction-editor';
