import _ from 'lodash';
import {createSourceFinder, getReturnedQty} from '../../creditNotes/sources.js';
import {isForeign} from '../../currencies.js';
import {allocateDiscount} from '../../documents/discount.js';
import {isCreditNote} from './sections.js';

function applySuppliedCodes(lines, codes) {
  const codesByLine = _.keyBy(codes, 'lineNumber');
  return lines.map((line, index) => {
    const code = codesByLine[index + 1];
    return code ? {...line, hsnSac: code.hsnSac, isCodeSupplied: true} : line;
  });
}

/** Puts each line in the HSN row of the invoice line that it credits, with the quantity that came back. */
function listNoteLines({lines, invoiceLines}, invoiceCodes) {
  const findSources = createSourceFinder(invoiceLines);
  const reportedLines = new Map(
    _.zip(invoiceLines, applySuppliedCodes(invoiceLines, invoiceCodes)),
  );
  return lines.map(line => {
    const sources = findSources(line);
    const source = _.find(
      sources ?? invoiceLines,
      _.pick(line, ['hsnSac', 'gstRate']),
    );
    return {
      ...line,
      ..._.pick(reportedLines.get(source), ['hsnSac', 'unit']),
      qty: getReturnedQty(line, sources),
    };
  });
}

/** Shares each rate's rupee value among its lines, so that they add up to it. */
function convertLines(lines, taxSummaryInr) {
  const values = new Map(
    taxSummaryInr.flatMap(({gstRate, taxable}) => {
      const rateLines = _.filter(lines, {gstRate});
      return _.zip(
        rateLines,
        allocateDiscount(_.map(rateLines, 'taxable'), taxable),
      );
    }),
  );
  return lines.map(line => ({...line, taxable: values.get(line)}));
}

/** Returns `documents` in rupees, with their lines as the return reports them. `codes` are those supplied for it. */
export function applyReportedLines(documents, codes) {
  const codesByDocument = _.groupBy(codes, 'documentId');
  return documents.map(document => {
    const lines = isCreditNote(document)
      ? listNoteLines(document, codesByDocument[document.originalInvoiceId])
      : document.lines;
    const {totalInr, taxSummaryInr} = document;
    return {
      ...document,
      total: totalInr,
      taxSummary: taxSummaryInr,
      lines: applySuppliedCodes(
        isForeign(document) ? convertLines(lines, taxSummaryInr) : lines,
        codesByDocument[document.id],
      ),
    };
  });
}
