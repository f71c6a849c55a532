import { toCurrency } from 'to-words/en-IN';
import { STATES } from '@/domain/gst/states';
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
import { stock } from './stock';
import { suppliers } from './suppliers';
import { kitchen, tables } from './tables';

const states: Record<keyof typeof STATES, string> = STATES;

export const words = {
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
  printing,
  products,
  reports,
  returns,
  progress,
  priceList,
  recovery,
  safety,
  sheets,
  sending,
  settings,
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

export const en = {
  words,
  // The largest bill is exactly one arab, which India's accounts call a hundred crore.
  spell: (rupees: string) => toCurrency(rupees).replace('One Arab', 'One Hundred Crore'),
};
