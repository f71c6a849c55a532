export { PriceListScreen as default } from '@/screens/price-list/price-list-screen';
