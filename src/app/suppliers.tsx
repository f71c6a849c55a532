export { SuppliersScreen as default } from '@/features/customers/customers-screen';
