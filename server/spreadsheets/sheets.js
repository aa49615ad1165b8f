import {Refusal} from '@kaambahi/domain/refusals/index';
import {readCsvSheet} from './csv.js';
import {readHtmlSheet} from './html.js';
import {isZip} from './unzip.js';
import {readWorkbookSheets} from './workbook.js';
import {readXlsxSheets} from './xlsx.js';

const SIGNATURE_BYTE_COUNT = 1024;
const XLS_SIGNATURE = '\xD0\xCF\x11\xE0';
const PDF_SIGNATURE = /^\W*%PDF-/;
const XML_WORKBOOK = /^\s*<\?xml[^]{0,1000}?<(\w+:)?Workbook\s/;

const isHtmlTable = text => /^\s*</.test(text) && /<table[\s>]/i.test(text);

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch (cause) {
    throw new Refusal('file_not_utf8', {}, {cause});
  }
}

/**
 * Returns a file's sheets: `{name, rows, amountRows?, isHidden?, isDelimited?}`, with
 * each cell as text. The content decides the format, because banks name any of them `.xls`.
 */
export function readSheets(bytes, chooseCsvCandidate) {
  const signature = String.fromCharCode(
    ...bytes.subarray(0, SIGNATURE_BYTE_COUNT),
  );
  if (PDF_SIGNATURE.test(signature)) {
    throw new Refusal('file_is_pdf');
  }
  if (isZip(bytes)) {
    return readXlsxSheets(bytes);
  }
  if (signature.startsWith(XLS_SIGNATURE)) {
    return readWorkbookSheets(bytes);
  }
  const text = decodeText(bytes);
  if (XML_WORKBOOK.test(text)) {
    return readWorkbookSheets(Buffer.from(text.trim()));
  }
  return [
    isHtmlTable(text)
      ? readHtmlSheet(text)
      : readCsvSheet(text, chooseCsvCandidate),
  ];
}
