export { PreviewScreen as default } from '@/screens/preview/preview-screen';
