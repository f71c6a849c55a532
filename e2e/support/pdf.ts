import { createCanvas, loadImage } from '@napi-rs/canvas';
import decodeQR from 'qr/decode.js';
import { extractText, getDocumentProxy, renderPageAsImage } from 'unpdf';

/** pdf.js takes over the bytes that it is given, so it gets a copy. */
const copyOf = (pdf: Uint8Array) => new Uint8Array(pdf);

/** The text of each page. Joined or reordered Hindi letters, such as कि, do not read back. */
export async function pdfPageTexts(pdf: Uint8Array): Promise<string[]> {
  const { text } = await extractText(copyOf(pdf));
  return text;
}

/** Each page's width, in whole millimetres. */
export async function pdfPageWidths(pdf: Uint8Array): Promise<number[]> {
  const document = await getDocumentProxy(copyOf(pdf));
  const pages = Array.from({ length: document.numPages }, (_, index) => document.getPage(index + 1));
  return (await Promise.all(pages)).map((page) => Math.round((page.view[2] / 72) * 25.4));
}

/** Each page as a PNG. At scale 1, a point is a pixel. */
export async function pdfPagePngs(pdf: Uint8Array, scale = 2, firstPage = 1): Promise<Buffer[]> {
  const { numPages } = await getDocumentProxy(copyOf(pdf));
  const pages = [];
  for (let page = firstPage; page <= numPages; page++) {
    const png = await renderPageAsImage(copyOf(pdf), page, {
      scale,
      canvasImport: () => import('@napi-rs/canvas'),
    });
    pages.push(Buffer.from(png));
  }
  return pages;
}

/** What the QR in a picture says, or undefined if none can be read. */
export async function qrInPng(png: Uint8Array): Promise<string | undefined> {
  const image = await loadImage(png);
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  const pixels = context.getImageData(0, 0, image.width, image.height);
  try {
    return decodeQR(pixels);
  } catch {
    return undefined;
  }
}

/** What the QR on each page says, with undefined for a page without one. */
export async function pdfPageQrs(pdf: Uint8Array): Promise<(string | undefined)[]> {
  return Promise.all((await pdfPagePngs(pdf, 3)).map(qrInPng));
}
