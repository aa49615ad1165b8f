import {formatMonth} from '@kaambahi/domain/dateFormats';
import {ISSUED_STATUSES} from '@kaambahi/domain/documents/status';
import {isSummaryFiled} from '@kaambahi/domain/gst/filing';
import {isReportableCode} from '@kaambahi/domain/gst/hsnCodes';
import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {recordHistory} from '../history.js';
import {loadFiler} from './records.js';

function assertCodeAccepted(document, lineNumbers, filer) {
  if (!ISSUED_STATUSES.includes(document?.status)) {
    throw new Refusal('document_not_in_return');
  }
  const {number, date, lines} = document;
  if (isSummaryFiled(date, filer)) {
    throw new Refusal('return_codes_locked', {month: formatMonth(date)});
  }
  for (const lineNumber of lineNumbers) {
    const line = lines[lineNumber - 1];
    if (!line || isReportableCode(line.hsnSac)) {
      throw new Refusal('line_needs_no_code', {number, lineNumber});
    }
  }
}

/** Refuses to replace one of the document's `savedCodes` that the caller has not seen. Without `expectedCodes`, the last write wins. */
function assertCodesSeen(
  {number},
  {lineNumbers, hsnSac, expectedCodes},
  savedCodes,
) {
  if (!expectedCodes) {
    return;
  }
  lineNumbers.forEach((lineNumber, index) => {
    const saved = _.find(savedCodes, {lineNumber});
    if (saved && ![hsnSac, expectedCodes[index]].includes(saved.hsnSac)) {
      throw new Refusal('return_code_changed', {
        number,
        lineNumber,
        hsnSac: saved.hsnSac,
      });
    }
  });
}

/** Stores codes for the return beside their documents, which stay as they were issued. */
export async function supplyCodes(context, {codes}) {
  const {store, orgId} = context;
  // Keeps a month from being filed, and a document from being cancelled, until the commit.
  await store.organisations.lock(orgId);
  const filer = await loadFiler(context);
  const documentIds = _.map(codes, 'documentId');
  const documentsById = _.keyBy(
    await store.documents.listByIds(orgId, documentIds),
    'id',
  );
  const savedCodesById = _.groupBy(
    await store.gstReturns.listCodes(orgId, documentIds),
    'documentId',
  );
  for (const code of codes) {
    const {documentId, hsnSac} = code;
    const lineNumbers = _.uniq(code.lineNumbers);
    assertCodeAccepted(documentsById[documentId], lineNumbers, filer);
    assertCodesSeen(
      documentsById[documentId],
      code,
      savedCodesById[documentId],
    );
    await store.gstReturns.saveCode(orgId, {documentId, lineNumbers, hsnSac});
    await recordHistory(context, documentId, 'code_supplied', {
      hsnSac,
      lineNumbers,
    });
  }
  announceChange(context, 'documents', FINANCE_TEAM);
  return {codes: codes.map(code => _.omit(code, 'expectedCodes'))};
}
