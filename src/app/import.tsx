export { ImportScreen as default } from '@/features/importing/import-screen';
