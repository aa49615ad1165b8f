import {findMediaByUrl, PDF_TYPE} from './media.js';

// About 60 ordinary invoice lines.
const MAX_SMALL_CONTENT_BYTES = 20_000;

const loadImage = async (context, url) =>
  url && (await findMediaByUrl(context, url)).bytes;

/** Renders `content` in a worker thread. `taskName` is an export of workers/pdfTasks.js. */
export async function renderPdfFile(
  context,
  {taskName, fileName, content, logoUrl, signatureUrl},
) {
  const {smallPdfs, largePdfs} = context.workers;
  const logo = await loadImage(context, logoUrl);
  const signature = await loadImage(context, signatureUrl);
  const contentJson = JSON.stringify(content);
  const isSmall = Buffer.byteLength(contentJson) <= MAX_SMALL_CONTENT_BYTES;
  const pool = isSmall ? smallPdfs : largePdfs;
  const {bytes} = await pool.runTask(taskName, {contentJson, logo, signature});
  return {name: fileName, contentType: PDF_TYPE, bytes};
}
