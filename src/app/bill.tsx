export { PreviewScreen as default } from '@/features/preview/preview-screen';
