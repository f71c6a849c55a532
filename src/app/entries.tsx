export { EntriesScreen as default } from '@/features/cash-book/entries-screen';
