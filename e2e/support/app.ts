import type { Locator, Page } from '@playwright/test';

import { expect } from './test';

export const GST_SHOP = {
  name: 'Tea Corner',
  prefix: 'TC',
  gstin: '27AAAAA0000A1Z2',
  address: '12 Station Road, Pune',
};

type Business = {
  name: string;
  prefix?: string;
  gstin?: string;
  address?: string;
  inclusive?: boolean;
  upiId?: string;
};
type Item = { name: string; price: string; gst?: string; hsn?: string };

/** The app as its owner uses it: by the names of its controls. */
export class App {
  constructor(readonly page: Page) {}

  button = (name: string | RegExp): Locator => this.page.getByRole('button', { name, exact: true });
  field = (name: string): Locator => this.page.getByRole('textbox', { name, exact: true });
  /** Text that is in view: not on a screen further back, nor under a sheet. */
  text = (text: string | RegExp): Locator =>
    this.page.getByText(text, { exact: true }).and(this.page.locator(':not([inert] *)')).first();

  async tap(...names: (string | RegExp)[]) {
    for (const name of names) await this.button(name).click();
  }

  async type(fields: Record<string, string | undefined>) {
    for (const [name, text] of Object.entries(fields))
      if (text !== undefined) await this.field(name).fill(text);
  }

  choose = (name: string | RegExp) => this.page.getByRole('radio', { name, exact: true }).click();
  toggle = (name: string) => this.page.getByRole('switch', { name, exact: true }).click();
  openTab = (name: string) => this.page.getByRole('tab', { name }).click();

  async sees(...texts: (string | RegExp)[]) {
    for (const text of texts) await expect(this.text(text)).toBeVisible();
  }

  async fillBusiness({ name, prefix, gstin, address, inclusive, upiId }: Business) {
    await this.type({
      'Business name': name,
      'Bill number prefix': prefix,
      GSTIN: gstin,
      Address: address,
      'UPI ID': upiId,
    });
    if (gstin) await this.choose(inclusive ? 'Prices include GST' : 'GST is extra');
  }

  /** From a fresh install to the Bills tab. */
  async start(business: Business = GST_SHOP) {
    await this.page.goto('/');
    await this.tap('Create your business');
    await this.fillBusiness(business);
    await this.tap('Save');
    await expect(this.button('New bill')).toBeVisible();
  }

  /** From any tab, and ends on the Bills tab. */
  async addProducts(...products: Item[]) {
    await this.openTab('Products');
    for (const { name, price, gst, hsn } of products) {
      await this.tap('Add product');
      await this.type({ Name: name, Price: price, 'HSN/SAC code': hsn });
      if (gst) await this.choose(gst);
      await this.tap('Save');
    }
    await this.openTab('Bills');
  }

  /** In the editor. */
  async addNewItem({ name, price, gst }: Item) {
    await this.tap('New item');
    await this.type({ Name: name, Price: price });
    if (gst) await this.choose(gst);
    await this.tap('Add to bill');
  }

  /** From the Bills tab to the bill's preview. */
  async bill(...products: string[]) {
    await this.tap('New bill', ...products.map((name) => `Add ${name}`), 'Save');
    await expect(this.button('Share to WhatsApp')).toBeVisible();
  }
}
