export { askToRemember } from './ask-to-remember';
export { BillList } from './bill-list';
export { askForCodes } from './codes-sheet';
export { CounterOffer } from './counter-offer';
export { draftWords } from './draft-words';
export { acceptsFiledMonth, acceptsFiledMonths, acceptsMovedMonth } from './filed-month';
export { SearchableBills } from './searchable-bills';
export { useCorrection } from './use-correction';
