import PDFDocument from 'pdfkit';
import {toBytes} from 'pdfkit/output';
import {getBrandPalette} from '../organisation/brand.js';
import {drawPage} from './layout/page.js';
import {paginateBlocks} from './layout/pagination.js';

class BrandedPdf extends PDFDocument {
  constructor(palette, options) {
    super(options);
    this.palette = palette;
  }

  /**
   * `text` measures what it draws without the trailing space, which would shape the last
   * word a second time. Its option `measuredWidth` gives the width instead.
   */
  widthOfString(text, options) {
    return options?.measuredWidth ?? super.widthOfString(text, options);
  }
}

/**
 * Renders the blocks that `layoutContent(pdf)` returns as numbered pages.
 * `data` must hold every string of user text, because it selects the fonts.
 */
export async function renderPdf({
  title,
  seller,
  date,
  watermark,
  data,
  fonts,
  layoutContent,
}) {
  const loadedFonts = await fonts.loadFontsForText(JSON.stringify(data));
  const pdf = new BrandedPdf(getBrandPalette(seller), {
    font: null,
    autoFirstPage: false,
    pdfVersion: '1.7',
    lang: 'en-IN',
    displayTitle: true,
    info: {
      Title: title,
      Author: seller.name,
      Creator: 'Kaambahi',
      // Not the clock, so that the same input always gives the same bytes.
      CreationDate: new Date(date),
    },
  });
  for (const {name, font} of loadedFonts) {
    pdf.registerFont(name, font);
  }

  const pages = paginateBlocks(layoutContent(pdf));
  const bytesPromise = toBytes(pdf);
  pages.forEach((blocks, index) =>
    drawPage(pdf, {
      blocks,
      watermark,
      title,
      pageNumber: index + 1,
      pageCount: pages.length,
    }),
  );
  pdf.end();
  return bytesPromise;
}
