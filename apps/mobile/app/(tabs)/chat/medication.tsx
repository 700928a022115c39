export { MedicationEditorScreen as default } from '../../../src/features/meds/editor/editor-screen';
