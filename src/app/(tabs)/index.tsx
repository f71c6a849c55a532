export { BillsScreen as default } from '@/screens/bills/bills-screen';
