export { CashBookScreen as default } from '@/features/cash-book/cash-book-screen';
