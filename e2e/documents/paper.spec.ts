import { PAGE_SIZES, type Paper } from '@/domain/sales/paper';
import { aBill, aLine, AWKWARD_NAMES } from '@test/support/bills';
import { pdfPageQrs, pdfPageWidths } from '../support/pdf';
import { UPI_LINK } from '../support/qr-picture';
import { expect, test } from '../support/test';
import { ENGINES, htmlOn, largestBill, longBill, PAYEE } from './printed';

const MILLIMETRES = { a4: 210, a5: 148, roll80: 80, roll58: 58 };
const print = ENGINES.Chromium;

test('with the rules for iOS on and no repeating table head, each page of rows still has headings', async ({
  page,
}) => {
  const html = htmlOn('a4', longBill(60))
    .replace('(-webkit-touch-callout: none)', '(display: block)')
    .replace('</style>', 'thead { display: table-row-group }</style>');
  const withRows = (await print(page, html)).pages.filter((text) => text.includes('First'));
  expect(withRows.length).toBeGreaterThan(1);
  for (const text of withRows) expect(text).toContain('# Item HSN/SAC');
});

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

test('on a5, the longest notes and every GST rate leave the QR with the totals', async ({ page }) => {
  const { pdf, pages } = await print(page, htmlOn('a5', largestBill()));
  const withTotals = pages.findIndex((words) => words.includes('Subtotal'));
  expect(pages[withTotals]).toMatch(/Scan to pay.*Total ₹.*Authorised signatory/);
  expect((await pdfPageQrs(pdf))[withTotals]).toBe(UPI_LINK);
});

test('a long roll loses no line where one page runs into the next', async ({ page }) => {
  const { pdf, text } = await print(page, htmlOn('roll58', longBill(60)));
  expect(text.match(/(First|Last)\d+x/g)).toHaveLength(120);
  expect((await pdfPageQrs(pdf)).filter(Boolean)).toEqual([UPI_LINK]);
});

for (const name of AWKWARD_NAMES) {
  test(`the name ${name} prints as it was typed`, async ({ page }) => {
    const bill = aBill({ customerName: name, notes: name, lines: [aLine({ name })] }, { name, footer: name });
    await print(page, htmlOn('a4', bill));
    await expect(page.getByText(name, { exact: true })).toHaveCount(5);
    await expect(page.getByText(`For ${name}`, { exact: true })).toHaveCount(1);
    await expect(page).toHaveTitle(`TC-0001 ${name}`);
    await expect(page.locator('b, script')).toHaveCount(0);
  });
}
