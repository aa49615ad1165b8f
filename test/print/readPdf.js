import _ from 'lodash';
import {
  getDocument,
  OPS,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

// pdf.js detaches the buffer that it is given, so it gets a copy.
export const openPdf = bytes =>
  getDocument({data: new Uint8Array(bytes), verbosity: VerbosityLevel.ERRORS})
    .promise;

async function readPage(page) {
  const {items} = await page.getTextContent();
  const {fnArray} = await page.getOperatorList();
  const annotations = await page.getAnnotations();
  const text = items.map(item => item.str + (item.hasEOL ? ' ' : '')).join('');
  return {
    text: text.replace(/\s+/g, ' ').trim(),
    imageCount: fnArray.filter(code => code === OPS.paintImageXObject).length,
    links: annotations.map(annotation => annotation.unsafeUrl),
    items: items
      .filter(item => item.str.trim())
      .map(({str, transform, width, fontName}) => ({
        text: str,
        pageNumber: page.pageNumber,
        left: transform[4],
        right: transform[4] + width,
        baseline: page.view[3] - transform[5],
        isSlanted: transform[2] !== 0,
        fontName: page.commonObjs.get(fontName).name.split('+').pop(),
      })),
  };
}

/**
 * Reads a PDF with pdf.js. `pages` and `text` have whitespace collapsed to single
 * spaces; `items` are the pieces of text with their positions and fonts.
 */
export async function readPdf(bytes) {
  const pdf = await openPdf(bytes);
  const pages = await Promise.all(
    _.times(pdf.numPages, index => pdf.getPage(index + 1).then(readPage)),
  );
  await pdf.destroy();
  return {
    pages: _.map(pages, 'text'),
    text: _.map(pages, 'text').join('\n'),
    imageCount: _.sumBy(pages, 'imageCount'),
    links: _.flatMap(pages, 'links'),
    items: _.flatMap(pages, 'items'),
  };
}
