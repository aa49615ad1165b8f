import decodeQrCode from 'jsqr';
import {openPdf} from './readPdf.js';

/** Rasterises the first page and returns the text of its QR code, or null. */
export async function readQrCode(bytes) {
  const pdf = await openPdf(bytes);
  const page = await pdf.getPage(1);
  const viewport = page.getViewport({scale: 2});
  const {canvas, context} = pdf.canvasFactory.create(
    viewport.width,
    viewport.height,
  );
  await page.render({canvas, viewport}).promise;
  const {data, width, height} = context.getImageData(
    0,
    0,
    canvas.width,
    canvas.height,
  );
  await pdf.destroy();
  return (
    decodeQrCode(data, width, height, {inversionAttempts: 'dontInvert'})
      ?.data ?? null
  );
}
