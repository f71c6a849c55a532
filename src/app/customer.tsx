export { CustomerScreen as default } from '@/screens/customers/customer-screen';
