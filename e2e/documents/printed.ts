import type { Page } from '@playwright/test';
import { billHtml } from '@/documents/html/bill-html';
import { billView } from '@/documents/views/bill-view';
import { MAX_LENGTH } from '@/domain/base/limits';
import type { Look } from '@/domain/business/look';
import { GST_RATES } from '@/domain/gst/tax';
import type { Bill } from '@/domain/sales/bill';
import type { Paper } from '@/domain/sales/paper';
import { aBill, aLine, NO_PAYEE } from '@test/support/bills';
import { browserPdf } from '../support/browser-pdf';
import { pdfPageTexts } from '../support/pdf';
import { logoPicture, qrPicture, signaturePicture } from '../support/qr-picture';

export const ARTWORK = { logo: logoPicture(), signature: signaturePicture() };
export const PAYEE = { ...NO_PAYEE, upiId: 'teacorner@examplebank', qrImage: qrPicture(800, 800) };

export const htmlOn = (paper: Paper, bill: Bill, payee = PAYEE) =>
  billHtml(billView(bill, payee, ARTWORK), { paper });

async function read(pdf: Buffer) {
  const pages = (await pdfPageTexts(pdf)).map((text) => text.replace(/\s+/g, ' '));
  return { pdf, pages, text: pages.join(' ') };
}

/** Android makes its PDFs with Chromium, as does the print dialog. The browser app makes its files with Takumi. */
export const ENGINES = {
  async Chromium(page: Page, html: string) {
    await page.setContent(html);
    return read(await page.pdf({ preferCSSPageSize: true }));
  },
  Takumi: async (_: Page, html: string) => read(await browserPdf(html)),
};

export const longBill = (count: number) =>
  aBill({
    lines: Array.from({ length: count }, (_, index) =>
      aLine({
        name: `First${index}x ${'stainless steel fitting '.repeat(index % 4)}Last${index}x`,
        hsn: '7307',
      }),
    ),
  });

export function largestBill() {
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

const NAMES = ['बासमती चावल', 'துவரம் பருப்பு', 'مونگ کی دال', 'Sunflower oil, 1 litre pouch'];

/** A grocer's bill in four scripts. Line 7 costs ₹107, so that each line can be found by its rate. */
export const billInScripts = (count: number, look: Look) =>
  aBill(
    {
      customerName: count > 2 ? 'முருகன் ஸ்டோர்ஸ்' : 'محمد علی اینڈ سنز',
      customerAddress: '4 Market Yard, Pune 411037',
      customerGstin: '27ABCDE1234F1Z0',
      gstInclusive: count === 2,
      lines: Array.from({ length: count }, (_, index) =>
        aLine({
          name: NAMES[(index + 1) % NAMES.length],
          hsn: '1006',
          qtyMilli: 2000,
          ratePaise: 10_100 + index * 100,
          gstBp: index % 5 === 4 ? 1800 : 500,
        }),
      ),
    },
    { ...look, name: 'श्री गणेश किराना', phone: '9876543210', footer: 'Thank you. Visit again.' },
  );
