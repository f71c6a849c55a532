export { BehindScreen as default } from '@/screens/reports/behind-screen';
