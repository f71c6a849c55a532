export { ProfitScreen as default } from '@/features/reports/profit-screen';
