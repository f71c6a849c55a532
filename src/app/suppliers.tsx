export { SuppliersScreen as default } from '@/features/customers/suppliers-screen';
