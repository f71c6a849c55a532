export { EditorScreen as default } from '@/screens/editor/editor-screen';
