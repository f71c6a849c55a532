import type { Page } from '@playwright/test';
import { billHtml } from '@/documents/html/bill-html';
import { billView } from '@/documents/views/bill-view';
import { MAX_LENGTH } from '@/domain/base/limits';
import { GST_RATES } from '@/domain/gst/tax';
import type { Bill } from '@/domain/sales/bill';
import { PAGE_SIZES, type Paper } from '@/domain/sales/paper';
import { aBill, aLine, AWKWARD_NAMES, COMPOSITION, NO_PAYEE, UNREGISTERED } from '@test/support/bills';
import { pdfPageQrs, pdfPageTexts, pdfPageWidths } from '../support/pdf';
import { logoPicture, qrPicture, signaturePicture, UPI_LINK } from '../support/qr-picture';
import { expect, test } from '../support/test';

const MILLIMETRES = { a4: 210, a5: 148, roll80: 80, roll58: 58 };
const ARTWORK = { logo: logoPicture(), signature: signaturePicture() };
const PAYEE = { ...NO_PAYEE, upiId: 'teacorner@examplebank', qrImage: qrPicture(800, 800) };
const htmlOf = (bill: Bill, payee = PAYEE) => billHtml(billView(bill, payee));
const htmlOn = (paper: Paper, bill: Bill, payee = PAYEE) =>
  billHtml(billView(bill, payee, ARTWORK), { paper });

async function print(page: Page, html: string) {
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true, path: test.info().outputPath('bill.pdf') });
  const pages = (await pdfPageTexts(pdf)).map((text) => text.replace(/\s+/g, ' '));
  return { pdf, pages, text: pages.join(' ') };
}

const longBill = (count: number) =>
  aBill({
    lines: Array.from({ length: count }, (_, index) =>
      aLine({
        name: `First${index}x ${'stainless steel fitting '.repeat(index % 4)}Last${index}x`,
        hsn: '7307',
      }),
    ),
  });

test('a tax invoice carries what Rule 46 asks for, and its QR scans', async ({ page }) => {
  const bill = aBill(
    {
      customerName: 'Example Traders',
      customerAddress: '4 Market Yard, Pune 411037',
      customerGstin: '27ABCDE1234F1Z0',
      discount: { type: 'percent', basisPoints: 1000 },
      notes: 'Three months’ warranty on the display.',
      lines: [
        aLine({ name: 'Display assembly', hsn: '8517', ratePaise: 240_000, gstBp: 1800 }),
        aLine({ name: 'चार्जिंग केबल', hsn: '8544', ratePaise: 15_000, qtyMilli: 2000, gstBp: 1800 }),
        aLine({ name: 'Repair labour', hsn: '9987', ratePaise: 25_000, unit: 'job', gstBp: 1800 }),
      ],
    },
    {
      name: 'Station Mobile Care',
      billPrefix: 'SMC',
      phone: '9876543210',
      footer: 'Thank you. Visit again.',
    },
  );
  const { pdf, pages, text } = await print(page, htmlOf(bill));

  expect(pages).toHaveLength(1);
  for (const printed of [
    'Station Mobile Care 12 Station Road, Pune, Maharashtra (27) Phone 98765 43210 GSTIN 27AAAAA0000A1Z2',
    'Tax Invoice',
    'SMC-0001 6 Jan 2027',
    'Example Traders 4 Market Yard, Pune 411037 GSTIN 27ABCDE1234F1Z0',
    '1 Display assembly 8517 1 pcs 2,400.00 240.00 2,160.00 18% 2,548.80',
    'Subtotal 2,950.00 Discount 10% −295.00 Taxable value 2,655.00 CGST 238.95 SGST 238.95 Round-off +0.10',
    'Total ₹3,133.00',
    'Three Thousand One Hundred Thirty Three Rupees Only',
    'Scan to pay UPI ID teacorner@examplebank',
    'For Station Mobile Care Authorised signatory',
    'Thank you. Visit again.',
  ]) {
    expect(text).toContain(printed);
  }
  expect(text).toMatch(/\p{Script=Devanagari}/u);
  expect(await pdfPageQrs(pdf)).toEqual([UPI_LINK]);
  await expect(page).toHaveTitle('SMC-0001 Station Mobile Care');
});

test('MRP parts and labour share a bill to another state', async ({ page }) => {
  const lines = [
    aLine({ name: 'Charger', ratePaise: 11_800, gstBp: 1800, fixedInclusive: true }),
    aLine({ name: 'Labour', ratePaise: 20_000, gstBp: 500, discountBp: 1000 }),
  ];
  const { text } = await print(page, htmlOf(aBill({ lines, placeOfSupply: '29' })));
  expect(text).toContain('Karnataka (29)');
  expect(text).toContain(
    'Subtotal 318.00 Item discounts −20.00 GST included in prices −18.00 Taxable value 280.00 IGST 27.00 Total ₹307.00',
  );
});

test('a seller without a GSTIN prints no word of GST, and a tall screenshot’s QR scans', async ({ page }) => {
  const { pdf, text } = await print(
    page,
    htmlOf(aBill({}, UNREGISTERED), { ...PAYEE, qrImage: qrPicture(360, 800) }),
  );
  expect(text).toContain('# Item Qty Rate Amount 1 Masala Tea 2 pcs 15.00 30.00');
  expect(text).not.toMatch(/GST|tax/i);
  expect(await pdfPageQrs(pdf)).toEqual([UPI_LINK]);
});

test('a short bill stays on one page, under a long letterhead and with a tall QR', async ({ page }) => {
  const address = 'Shop 4, Ground Floor\nMarket Yard\nPune 411037';
  const buyer = {
    customerName: 'Example Traders',
    customerAddress: address,
    customerPhone: '9876543210',
    customerGstin: '27ABCDE1234F1Z0',
  };
  const lines = [500, 1800, 1800, 0].map((gstBp) => aLine({ gstBp, hsn: '8517', discountBp: 500 }));
  const seller = {
    name: 'Shree Ganesh Mobile Sales, Service and Accessories',
    phone: '9876543210',
    footer: 'Thank you.',
  };
  const { pages, pdf } = await print(
    page,
    htmlOf(aBill({ ...buyer, lines }, seller), { ...PAYEE, qrImage: qrPicture(380, 800) }),
  );
  expect(pages).toHaveLength(1);
  expect(await pdfPageQrs(pdf)).toEqual([UPI_LINK]);
});

test('a cancelled bill of supply says both at its head, and asks for no money', async ({ page }) => {
  const { pdf, text } = await print(page, htmlOf({ ...aBill({}, COMPOSITION), status: 'cancelled' }));
  expect(text).toContain('Composition taxable person, not eligible to collect tax on supplies');
  expect(text).toContain('CANCELLED');
  expect(text).not.toMatch(/Scan to pay|UPI|CGST/);
  expect(await pdfPageQrs(pdf)).toEqual([undefined]);
});

test('a 60-line bill has whole rows, headings on each page, and its totals and QR once', async ({ page }) => {
  const { pdf, pages } = await print(page, htmlOf(longBill(60)));
  const pagesWith = (words: string) => pages.flatMap((text, index) => (text.includes(words) ? [index] : []));

  expect(pages.length).toBeGreaterThan(1);
  for (let line = 0; line < 60; line++) {
    expect(pagesWith(`First${line}x`)).toHaveLength(1);
    expect(pagesWith(`Last${line}x`)).toEqual(pagesWith(`First${line}x`));
  }
  for (const index of pagesWith('First')) expect(pages[index].match(/# Item HSN\/SAC/g)).toHaveLength(1);
  const last = pages.length - 1;
  for (const words of ['Taxable value', 'Total ₹', 'Scan to pay']) expect(pagesWith(words)).toEqual([last]);
  expect(await pdfPageQrs(pdf)).toEqual([...Array(last).fill(undefined), UPI_LINK]);
  pages.forEach((text, index) => expect(text).toContain(`TC-0001 · ${index + 1} / ${pages.length}`));
});

test('the totals stay with the QR wherever the last row falls on its page', async ({ page }) => {
  for (let count = 8; count <= 24; count += 2) {
    const { pages } = await print(page, htmlOf(longBill(count)));
    expect(pages.at(-1)).toMatch(/Scan to pay.*Taxable value.*Total ₹.*Authorised signatory/);
  }
});

test('with the rules for iOS on and no repeating table head, each page of rows still has headings', async ({
  page,
}) => {
  const html = htmlOf(longBill(60))
    .replace('(-webkit-touch-callout: none)', '(display: block)')
    .replace('</style>', 'thead { display: table-row-group }</style>');
  const withRows = (await print(page, html)).pages.filter((text) => text.includes('First'));
  expect(withRows.length).toBeGreaterThan(1);
  for (const text of withRows) expect(text).toContain('# Item HSN/SAC');
});

function largestBill() {
  const longest = (field: keyof typeof MAX_LENGTH) => 'W'.repeat(MAX_LENGTH[field]);
  const item = { name: longest('itemName'), unit: longest('unit'), hsn: '12345678', discountBp: 1250 };
  const lines = [
    aLine({ ...item, ratePaise: 99_000_000_000, gstBp: 4000, fixedInclusive: true }),
    ...GST_RATES.map((gstBp) =>
      aLine({ ...item, name: 'Washer', qtyMilli: 999_999_999, ratePaise: 100, gstBp }),
    ),
  ];
  return aBill(
    {
      lines,
      customerName: longest('customerName'),
      customerAddress: longest('address'),
      notes: longest('notes'),
    },
    { name: longest('businessName'), address: longest('address'), footer: longest('footer') },
  );
}

for (const [paper, millimetres] of Object.entries(MILLIMETRES) as [Paper, number][]) {
  test(`on ${paper}, a part-paid bill has its balance and a QR that asks for it`, async ({ page }) => {
    const bill = { ...aBill(), paid: 1050, payLater: true, owed: 2150 };
    const { pdf, text } = await print(
      page,
      htmlOn(paper, bill, { ...PAYEE, name: 'Tea Corner', amountInQr: true }),
    );
    expect(await pdfPageWidths(pdf)).toEqual([millimetres]);
    for (const printed of [
      'GSTIN 27AAAAA0000A1Z2',
      'Masala Tea',
      'Total ₹32.00 Amount paid 10.50 Balance due ₹21.50',
      'Thirty Two Rupees Only',
      'Scan to pay ₹21.50 UPI ID teacorner@examplebank',
      'Authorised signatory',
    ]) {
      expect(text).toContain(printed);
    }
    expect(await pdfPageQrs(pdf)).toEqual([`${UPI_LINK}&am=21.50&cu=INR&tn=TC-0001`]);
  });

  test(`on ${paper}, the longest names and ₹99 crore stay inside the page`, async ({ page }) => {
    const payee = { ...PAYEE, upiId: `${'w'.repeat(100)}@examplebank` };
    const { text } = await print(page, htmlOn(paper, largestBill(), payee));
    expect(text).toContain('99,00,00,000.00');

    const { width, margin } = PAGE_SIZES[paper];
    await page.setViewportSize({ width: Math.floor(((width - 2 * margin) * 96) / 72), height: 1000 });
    const overflowing = await page
      .locator('body, body *')
      .evaluateAll((all) =>
        all.filter((box) => box.scrollWidth > box.clientWidth + 1).map((box) => box.className),
      );
    expect(overflowing).toEqual([]);
    expect((await page.locator('td.name, .line').first().boundingBox()).width).toBeGreaterThan(60);
  });
}

for (const paper of ['a4', 'a5'] as const) {
  test(`on ${paper}, the longest notes and every GST rate leave the QR with the totals`, async ({ page }) => {
    const { pdf, pages, text } = await print(page, htmlOn(paper, largestBill()));
    const withTotals = pages.findIndex((words) => words.includes('Subtotal'));
    expect(pages[withTotals]).toMatch(/Scan to pay.*Total ₹.*Authorised signatory/);
    expect((await pdfPageQrs(pdf))[withTotals]).toBe(UPI_LINK);
    expect(text.split('Authorised signatory')[1].match(/W/g)).toHaveLength(
      MAX_LENGTH.notes + MAX_LENGTH.footer,
    );
  });
}

test('a long roll loses no line where one page runs into the next', async ({ page }) => {
  const { pdf, text } = await print(page, htmlOn('roll58', longBill(60)));
  expect(text.match(/(First|Last)\d+x/g)).toHaveLength(120);
  expect((await pdfPageQrs(pdf)).filter(Boolean)).toEqual([UPI_LINK]);
});

for (const name of AWKWARD_NAMES) {
  test(`the name ${name} prints as it was typed`, async ({ page }) => {
    const bill = aBill({ customerName: name, notes: name, lines: [aLine({ name })] }, { name, footer: name });
    await print(page, htmlOf(bill));
    await expect(page.getByText(name, { exact: true })).toHaveCount(5);
    await expect(page.getByText(`For ${name}`, { exact: true })).toHaveCount(1);
    await expect(page).toHaveTitle(`TC-0001 ${name}`);
    await expect(page.locator('b, script')).toHaveCount(0);
  });
}
