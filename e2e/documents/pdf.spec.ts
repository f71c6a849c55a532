import { billHtml } from '@/documents/html/bill-html';
import { billView, type BillView } from '@/documents/views/bill-view';
import { MAX_LENGTH } from '@/domain/base/limits';
import { LAYOUTS } from '@/domain/business/look';
import type { Bill } from '@/domain/sales/bill';
import { aBill, aLine, AWKWARD_NAMES, COMPOSITION, UNREGISTERED } from '@test/support/bills';
import { pdfPageQrs, pdfPageWidths } from '../support/pdf';
import { qrPicture, UPI_LINK } from '../support/qr-picture';
import { expect, test } from '../support/test';
import { ARTWORK, ENGINES, largestBill, longBill, PAYEE } from './printed';

/** Each layout goes through every test below, in both engines. */
for (const layout of LAYOUTS)
  for (const [engine, print] of Object.entries(ENGINES))
    test.describe(`the ${layout} layout in ${engine}`, () =>
      testA4((view) => billHtml({ ...view, look: { ...view.look, layout } }), print));

function testA4(draw: (view: BillView) => string, print: typeof ENGINES.Chromium) {
  const htmlOf = (bill: Bill, payee = PAYEE, artwork?: typeof ARTWORK) =>
    draw(billView(bill, payee, artwork));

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
      'Example Traders 4 Market Yard, Pune 411037 GSTIN 27ABCDE1234F1Z0',
      '1 Display assembly 8517 1 pcs 2,400.00 240.00 2,160.00 18% 2,548.80',
      'Subtotal 2,950.00 Discount 10% −295.00 Taxable value 2,655.00 CGST 238.95 SGST 238.95 Round-off +0.10',
      'Total ₹3,133.00',
      'Three Thousand One Hundred Thirty Three Rupees Only',
      'Scan to pay UPI ID teacorner@examplebank',
      'For Station Mobile Care Authorised signatory',
      'Thank you. Visit again.',
    ]) {
      expect(text.replaceAll(' · ', ' ')).toContain(printed);
    }
    expect(text).toMatch(/Invoice no\. SMC-0001 Date 6 Jan 2027/i);
    expect(text).toMatch(/\p{Script=Devanagari}/u);
    expect(await pdfPageQrs(pdf)).toEqual([UPI_LINK]);
    expect(pdf.length).toBeLessThan(100_000);
  });

  test('MRP parts and labour share a bill to another state', async ({ page }) => {
    const lines = [
      aLine({ name: 'Charger', ratePaise: 11_800, gstBp: 1800, fixedInclusive: true }),
      aLine({ name: 'Labour', ratePaise: 20_000, gstBp: 500, discountBp: 1000 }),
    ];
    const { text } = await print(page, htmlOf(aBill({ lines, placeOfSupply: '29' })));
    expect(text).toContain('Karnataka (29)');
    expect(text).toContain(
      'Subtotal 318.00 Item discounts −20.00 GST extra on 180.00 9.00 Total ₹307.00 Includes ₹27.00 GST Taxable value 280.00 IGST 27.00',
    );
  });

  test('a seller without a GSTIN prints no word of GST, and a tall screenshot’s QR scans', async ({
    page,
  }) => {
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

  test('a 60-line bill has whole rows, headings on each page, and its totals and QR once', async ({
    page,
  }) => {
    const { pdf, pages } = await print(page, htmlOf(longBill(60)));
    const pagesWith = (words: string) =>
      pages.flatMap((text, index) => (text.includes(words) ? [index] : []));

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

  test('the longest notes and every GST rate leave the QR with the totals, and no figure is split', async ({
    page,
  }) => {
    const { pdf, pages, text } = await print(page, htmlOf(largestBill(), PAYEE, ARTWORK));
    for (const figure of ['99,00,00,000.00', '999999.999']) expect(text).toContain(figure);
    const withTotals = pages.findIndex((words) => words.includes('Subtotal'));
    expect(pages[withTotals]).toMatch(/Scan to pay.*Total ₹.*Authorised signatory/);
    expect((await pdfPageQrs(pdf))[withTotals]).toBe(UPI_LINK);
    expect(text.split('Authorised signatory')[1].match(/W/g)).toHaveLength(
      MAX_LENGTH.notes + MAX_LENGTH.footer,
    );
  });

  test('a drawn QR asks for the balance, on A4, and names print as they were typed', async ({ page }) => {
    const names = [
      ...AWKWARD_NAMES.filter((name) => /^[ -~]+$/.test(name)),
      'Pipe ½" 5Ω',
      'कलम',
      'மரம',
      'دال',
    ];
    const bill = {
      ...aBill({ lines: names.map((name) => aLine({ name })) }),
      paid: 1050,
      payLater: true,
      owed: 2150,
    };
    const { pdf, text } = await print(page, htmlOf(bill, { ...PAYEE, name: 'Tea Corner', amountInQr: true }));
    for (const name of names) expect(text.normalize('NFKC')).toContain(name.normalize('NFKC'));
    expect(await pdfPageWidths(pdf)).toEqual([210]);
    expect(await pdfPageQrs(pdf)).toEqual([`${UPI_LINK}&am=21.50&cu=INR&tn=TC-0001`]);
  });
}

test('in Takumi, a letter with no font leaves a mark, and an emoji does not stop the bill', async ({
  page,
}) => {
  const bill = aBill({ lines: [aLine({ name: 'Green 茶 tea 🙂' })] });
  expect((await ENGINES.Takumi(page, billHtml(billView(bill, PAYEE)))).text).toContain('Green \uFFFD tea');
});
