// Model-translated, in the words that shopkeepers use. GST, UPI, HSN and the like stay as they are written in shops.
import { toCurrency } from 'to-words/hi-IN';
import type { Catalogue, Words } from '../catalogue';
import { accountant } from './accountant';
import { backup, safety } from './backup';
import { bills, filters } from './bills';
import { business, settings, welcome } from './business';
import { cashBook } from './cash-book';
import { changes } from './changes';
import { clock } from './clock';
import { calendar, common, periods, progress, tabs } from './common';
import { account, customers } from './customers';
import { document } from './document';
import { counter, editor, kinds } from './editor';
import { errors } from './errors';
import { sheets } from './importing';
import { looks } from './looks';
import { orders } from './orders';
import { entry, pay, receipt } from './payments';
import { giveBack, preview, returns } from './preview';
import { printing } from './printing';
import { item, namesake, products } from './products';
import { profit } from './profit';
import { purchases } from './purchases';
import { recovery } from './recovery';
import { monthly, sending, usual } from './regulars';
import { reports } from './reports';
import { barcode, camera, priceList } from './scanning';
import { order, taxHint } from './search';
import { states } from './states';
import { stock } from './stock';
import { suppliers } from './suppliers';
import { kitchen, tables } from './tables';

const words: Words = {
  account,
  accountant,
  backup,
  barcode,
  bills,
  calendar,
  camera,
  changes,
  clock,
  common,
  business,
  counter,
  customers,
  document,
  editor,
  errors,
  kinds,
  kitchen,
  filters,
  giveBack,
  item,
  looks,
  monthly,
  namesake,
  pay,
  entry,
  receipt,
  periods,
  preview,
  priceList,
  printing,
  products,
  progress,
  recovery,
  reports,
  returns,
  safety,
  sending,
  settings,
  sheets,
  states,
  tables,
  tabs,
  order,
  taxHint,
  usual,
  stock,
  purchases,
  suppliers,
  orders,
  cashBook,
  profit,
  welcome,
};

// A bill says "one hundred" where speech says "hundred", so that nothing can be written in before it.
const spell = (rupees: string) =>
  `${toCurrency(rupees).replace(/^सौ /, 'एक सौ ').replaceAll('इक्याबन', 'इक्यावन')} मात्र`;

export const hi: Catalogue = { words, spell };
