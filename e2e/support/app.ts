import { readFile } from 'node:fs/promises';
import type { FileChooser, Locator, Page } from '@playwright/test';
import { installDatabase } from './database-file';
import { seededDatabase, type Business, type Item } from './seed';
import { expect } from './test';

export const GST_SHOP = {
  name: 'Tea Corner',
  prefix: 'TC',
  gstin: '27AAAAA0000A1Z2',
  address: '12 Station Road, Pune',
};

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

  /** Answers the file picker that the button opens. */
  async pickFile(button: string, file: Parameters<FileChooser['setFiles']>[0]) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (await chooser).setFiles(file);
  }

  async pickPicture(button: string, dataUri: string) {
    const buffer = Buffer.from(dataUri.split(',')[1], 'base64');
    await this.pickFile(button, { name: 'picture.png', mimeType: 'image/png', buffer });
  }

  /** On the business form. */
  async pickQr(dataUri: string) {
    await this.pickPicture('From gallery', dataUri);
    await expect(this.button('Remove')).toBeVisible();
  }

  /** The file that the taps download. */
  async download(...taps: string[]): Promise<{ name: string; bytes: Buffer }> {
    const started = this.page.waitForEvent('download');
    await this.tap(...taps);
    const download = await started;
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  /** The picture that "Share as image" downloads. */
  async sharedImage(): Promise<{ name: string; png: Buffer }> {
    const { name, bytes } = await this.download('More', 'Share as image');
    return { name, png: bytes };
  }

  /** Opens the Bills tab of a business that already has these products. */
  async start(business: Business = GST_SHOP, ...products: Item[]) {
    // By the page's clock, which a test may have moved.
    const now = await this.page.evaluate(() => Date.now());
    await installDatabase(this.page, await seededDatabase(business, products, now));
    await this.page.goto('/');
    await expect(this.button('New bill')).toBeVisible();
  }

  /** From a fresh install to the Bills tab, through the first-run screens. */
  async firstRun(business: Business = GST_SHOP) {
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

  async pdf(taps = ['More', 'Share as PDF']): Promise<Buffer> {
    return (await this.download(...taps)).bytes;
  }

  /** Prints the page that the taps hand to the print dialog. */
  async printed(...taps: string[]): Promise<Buffer> {
    const frame = this.page.locator('iframe');
    await frame.evaluateAll((earlier) => earlier.forEach((element) => element.remove()));
    await this.tap(...taps);
    const html = await frame.getAttribute('srcdoc');
    const printer = await this.page.context().newPage();
    await printer.setContent(html!);
    const pdf = await printer.pdf({ preferCSSPageSize: true });
    await printer.close();
    return pdf;
  }

  /** The link that the taps open. It is answered here, so nothing leaves the machine. */
  async whatsAppLink(...taps: string[]): Promise<URL> {
    const context = this.page.context();
    await context.route('https://wa.me/**', (route) =>
      route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
    );
    const opened = context.waitForEvent('page');
    await this.tap(...taps);
    const tab = await opened;
    await tab.waitForURL('https://wa.me/**');
    const link = new URL(tab.url());
    await tab.close();
    return link;
  }

  /** A row of the preview's sums, such as "CGST 2.5%" and "0.75". */
  async seesFigures(figures: Record<string, string>) {
    for (const [label, value] of Object.entries(figures)) {
      await expect(this.text(label).locator('..')).toHaveText(label + value);
    }
  }
}
