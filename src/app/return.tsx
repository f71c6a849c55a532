export { ReturnScreen as default } from '@/screens/returns/return-screen';
