export { PriceListScreen as default } from '@/features/scanning/price-list-screen';
