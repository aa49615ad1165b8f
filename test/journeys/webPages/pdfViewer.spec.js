import {expect, test} from '@playwright/test';
import PDFDocument from 'pdfkit';
import {openWebPage} from './openWebPage.js';

const RED_PIXEL = [255, 0, 0, 255];

test.use({viewport: {width: 390, height: 700}, isMobile: true});

async function createRedPdfBase64(pageCount) {
  const pdf = new PDFDocument({autoFirstPage: false});
  for (let index = 0; index < pageCount; index++) {
    pdf.addPage({size: 'A4'}).rect(0, 0, 100, 100).fill('red');
  }
  pdf.end();
  return Buffer.concat(await pdf.toArray()).toString('base64');
}

async function showPdf(page, pageCount) {
  const viewer = await openWebPage(page, 'pdfViewer');
  await viewer.postMessage({
    type: 'show',
    base64: await createRedPdfBase64(pageCount),
  });
  await expect
    .poll(() => viewer.getLastMessage('rendered'))
    .toEqual({type: 'rendered', pageCount});
}

const readCornerPixel = canvas => [
  ...canvas.getContext('2d').getImageData(5, 5, 1, 1).data,
];

test('draws the last page once it is scrolled to', async ({page}) => {
  await showPdf(page, 40);
  const lastPage = page.locator('.page').last();
  await lastPage.scrollIntoViewIfNeeded();
  expect(await lastPage.locator('canvas').evaluate(readCornerPixel)).toEqual(
    RED_PIXEL,
  );
});

test('releases the canvas of a page far from the viewport', async ({page}) => {
  await showPdf(page, 40);
  await page.locator('.page').last().scrollIntoViewIfNeeded();
  await expect(page.locator('.page').first().locator('canvas')).toHaveCount(0);
});

test('redraws at a higher resolution after a pinch', async ({
  page,
  context,
}) => {
  await showPdf(page, 1);
  const getCanvasWidth = () =>
    page.locator('canvas').evaluate(canvas => canvas.width);
  const initialWidth = await getCanvasWidth();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setPageScaleFactor', {pageScaleFactor: 2});
  await expect.poll(getCanvasWidth).toBe(initialWidth * 2);
});

test('reports bytes that are not a PDF', async ({page}) => {
  const viewer = await openWebPage(page, 'pdfViewer');
  await viewer.postMessage({type: 'show', base64: btoa('plain text')});
  await expect
    .poll(() => viewer.getLastMessage('failed'))
    .toEqual({type: 'failed'});
});
