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

/** Stores codes for the return beside their documents, which stay as they were issued. */
export async function supplyCodes(context, {codes}) {
  const {store, orgId} = context;
  // Keeps a month from being filed, and a document from being cancelled, until the commit.
  await store.organisations.lock(orgId);
  const filer = await loadFiler(context);
  const documentsById = _.keyBy(
    await store.documents.listByIds(orgId, _.map(codes, 'documentId')),
    'id',
  );
  for (const {documentId, hsnSac, ...code} of codes) {
    const lineNumbers = _.uniq(code.lineNumbers);
    assertCodeAccepted(documentsById[documentId], lineNumbers, filer);
    await store.gstReturns.saveCode(orgId, {documentId, lineNumbers, hsnSac});
    await recordHistory(context, documentId, 'code_supplied', {
      hsnSac,
      lineNumbers,
    });
  }
  announceChange(context, 'documents', FINANCE_TEAM);
  return {codes};
}
