// Model-translated, in the words that shopkeepers use. GST, UPI, HSN and the like stay as they are written in shops.
import { toCurrency } from 'to-words/hi-IN';
import type { Catalogue } from '../catalogue';
import { progress, backup } from './backup';
import { bills, editor, preview } from './bills';
import { camera, barcode } from './camera';
import { common, tabs, calendar, item, states } from './common';
import { document, printing } from './document';
import { errors } from './errors';
import { pay, counter, customers, account, periods } from './money';
import { priceList } from './price-list';
import { recovery } from './recovery';
import { returns, estimates, reports, filters } from './reports';
import { safety } from './safety';
import { sheets } from './sheets';
import { welcome, company, products, settings } from './shop';

const words: Catalogue['words'] = {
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
  priceList,
  printing,
  products,
  progress,
  recovery,
  reports,
  returns,
  safety,
  settings,
  sheets,
  states,
  tabs,
  welcome,
};

export const hi: Catalogue = { name: 'हिन्दी', words, spell: (rupees) => `${toCurrency(rupees)} मात्र` };
