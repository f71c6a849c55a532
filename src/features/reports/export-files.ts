// The writers of the accountant's files. They are loaded by the first export, and not at start.
export { gstr1FileName, monthsName, writeAccountantZip } from '@/exchange/filing/accountant-zip';
export { gstr1Json } from '@/exchange/filing/gstr1-json';
export { writeTallyZip } from '@/exchange/tally/tally-zip';
