import {applyContractFigures} from '@kaambahi/domain/contracts/figures';
import {snapshotParties} from '@kaambahi/domain/documents/parties';
import {isDraft} from '@kaambahi/domain/documents/status';
import {omitUnprintedFields} from '@kaambahi/domain/print/printedContent';
import {listTimesheetLineIds} from '@kaambahi/domain/timeBilling/timeLines';
import _ from 'lodash';
import {isConnectionError} from '~services/http/ApiError';
import {clients} from '../slices/clientsSlice';
import {documentActions, documents} from '../slices/documentsSlice';
import {selectOrganisation} from '../slices/sessionSlice';
import {quoteContract} from '../queries/contractQueries';
import {documentTimesheet} from '../queries/timeBillingQueries';

const addCurrentParties = draft => async (dispatch, getState) => {
  const client =
    clients.selectEntities(getState())[draft.clientId] ??
    (await dispatch(clients.fetchRecord(draft.clientId)));
  return {...draft, ...snapshotParties(selectOrganisation(getState()), client)};
};

// Offline, a stage's draft prints the figures of the day it was made.
const refreshContractFigures = draft => async dispatch => {
  if (!draft.stage) {
    return draft;
  }
  try {
    const figures = await dispatch(
      quoteContract.fetchData(draft.sourceQuoteId),
    );
    return applyContractFigures(draft, figures);
  } catch (error) {
    if (isConnectionError(error)) {
      return draft;
    }
    throw error;
  }
};

// An uncached logo or signature does not block sharing offline.
async function loadImage(services, url) {
  try {
    return url && (await services.media.getBytes(url));
  } catch (error) {
    if (isConnectionError(error)) {
      return null;
    }
    throw error;
  }
}

// Offline, the cached page is used. Without one this rejects, so that no PDF lacks its page.
const loadTimesheet = document => async (dispatch, getState) => {
  const params = {id: document.id, lineIds: listTimesheetLineIds(document)};
  if (params.lineIds.length === 0) {
    return [];
  }
  try {
    return (await dispatch(documentTimesheet.fetchData(params))).items;
  } catch (error) {
    const cached = documentTimesheet.selectData(getState(), params);
    if (cached && isConnectionError(error)) {
      return cached.items;
    }
    throw error;
  }
};

export const documentPdfActions = {
  /** Resolves to `{name, type, bytes, missingImage}`. The last is `signature`, `logo` or undefined. */
  renderPdf: document => async (dispatch, getState, services) => {
    const printable = isDraft(document)
      ? await dispatch(
          addCurrentParties(await dispatch(refreshContractFigures(document))),
        )
      : document;
    const {signatureUrl, logoUrl} = printable.seller;
    const images = {
      signature: await loadImage(services, signatureUrl),
      logo: await loadImage(services, logoUrl),
    };
    const timesheet = await dispatch(loadTimesheet(document));
    const pdf = await services.documents.renderPdf(
      {...printable, timesheet},
      images,
    );
    const missingImage = _.findKey(
      {signature: signatureUrl, logo: logoUrl},
      (url, name) => url && !images[name],
    );
    return {...pdf, missingImage};
  },

  /** Uploads `file` and sets pdfUrl, unless the document has changed since it was rendered. */
  uploadPdf: (document, file) => async (dispatch, getState, services) => {
    const {url} = await services.media.upload(file);
    const current = await dispatch(documents.fetchRecord(document.id));
    if (
      _.isEqual(omitUnprintedFields(current), omitUnprintedFields(document))
    ) {
      await dispatch(
        documentActions.updateDocument(document.id, {pdfUrl: url}),
      );
    }
  },
};
