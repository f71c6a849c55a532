export { ShelfCountScreen as default } from '@/features/stock/shelf-count-screen';
