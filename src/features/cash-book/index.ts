export { categoryName } from '@/i18n/expense-categories';
export { openCashBook, openExpenses, openMoney } from './entry-lists';
export { AddExpenseButton } from './own-money-sheets';
