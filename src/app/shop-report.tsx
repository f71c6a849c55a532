export { ShopReportScreen as default } from '@/features/reports/shop-report-screen';
