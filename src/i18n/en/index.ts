import { toCurrency } from 'to-words/en-IN';
import { STATES } from '@/domain/states';
import { backup, progress } from './backup';
import { bills, editor, preview } from './bills';
import { barcode, camera } from './camera';
import { calendar, common, item, tabs } from './common';
import { company, products, settings, welcome } from './shop';
import { document, printing } from './document';
import { errors } from './errors';
import { account, counter, customers, pay, periods } from './money';
import { estimates, filters, reports, returns } from './reports';
import { priceList } from './price-list';
import { recovery } from './recovery';
import { safety } from './safety';
import { sheets } from './sheets';

const states: Record<keyof typeof STATES, string> = STATES;

export const words = {
  account,
  backup,
  barcode,
  bills,
  calendar,
  camera,
  common,
  company,
  counter,
  customers,
  document,
  editor,
  errors,
  estimates,
  filters,
  item,
  pay,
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
  settings,
  states,
  tabs,
  welcome,
};

export const en = {
  name: 'English',
  words,
  // The largest bill is exactly one arab, which India's accounts call a hundred crore.
  spell: (rupees: string) => toCurrency(rupees).replace('One Arab', 'One Hundred Crore'),
};
