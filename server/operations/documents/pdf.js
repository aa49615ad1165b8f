import {snapshotParties} from '@kaambahi/domain/documents/parties';
import {toProforma} from '@kaambahi/domain/documents/proforma';
import {assertNotImported, isDraft} from '@kaambahi/domain/documents/status';
import {getDocumentFileName} from '@kaambahi/domain/print/fileName';
import {renderPdfFile} from '../pdfFiles.js';
import {loadTimesheet} from '../timeBilling/timesheet.js';
import {refreshContractFigures} from './contracts.js';
import {getDocument} from './reading.js';

export async function addCurrentParties({store, orgId}, draft) {
  const organisation = await store.organisations.find(orgId);
  const client = await store.clients.find(orgId, draft.clientId);
  return {...draft, ...snapshotParties(organisation, client)};
}

export async function getDocumentPdf(context, {id, proforma, omitsTimesheet}) {
  const stored = await getDocument(context, {id});
  assertNotImported(stored);
  const timesheet = omitsTimesheet ? [] : await loadTimesheet(context, stored);
  const completed = isDraft(stored)
    ? await addCurrentParties(
        context,
        await refreshContractFigures(context, stored),
      )
    : stored;
  const document = proforma ? toProforma(completed) : completed;
  return renderPdfFile(context, {
    taskName: 'renderDocument',
    fileName: getDocumentFileName(document),
    content: {document: {...document, timesheet}},
    logoUrl: document.seller.logoUrl,
    signatureUrl: document.seller.signatureUrl,
  });
}
