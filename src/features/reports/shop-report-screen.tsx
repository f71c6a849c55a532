import { Redirect } from 'expo-router';
import { useState, type ComponentType } from 'react';
import { ByProduct, Costs, Uncosted } from './shop/by-product';
import { Dues } from './shop/dues';
import { Expenses } from './shop/expenses';
import { lastOpenedReport, type OpenedReport, type ShopReports } from './shop/open-report';
import { Profit } from './shop/profit';
import { Losses, Settled, Sold } from './shop/profit-lists';
import { Bought, Purchases } from './shop/purchases';
import { StockValue, Unsold } from './shop/shelves';

const REPORTS: { [Name in keyof ShopReports]: ComponentType<ShopReports[Name]> } = {
  profit: Profit,
  byProduct: ByProduct,
  costs: Costs,
  uncosted: Uncosted,
  sold: Sold,
  settled: Settled,
  losses: Losses,
  expenses: Expenses,
  purchases: Purchases,
  bought: Bought,
  stockValue: StockValue,
  unsold: Unsold,
  dues: Dues,
};

function Opened<Name extends keyof ShopReports>({ name, props }: OpenedReport<Name>) {
  const Report: ComponentType<ShopReports[Name]> = REPORTS[name];
  return <Report {...props} />;
}

/** One report opens the next on top of itself, so each keeps what it was opened with. */
export function ShopReportScreen() {
  const [opened] = useState(lastOpenedReport);
  return opened ? <Opened {...opened} /> : <Redirect href="/reports" />;
}
