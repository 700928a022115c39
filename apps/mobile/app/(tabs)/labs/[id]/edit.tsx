export { EditLabScreen as default } from '../../../../src/features/labs/lab-editor-screen';
