export { DrilldownScreen as default } from '@/features/reports/drilldown-screen';
