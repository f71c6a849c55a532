export { MonthlyScreen as default } from '@/features/regulars/monthly-screen';
