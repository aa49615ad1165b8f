import {sendWrite} from '../cache/requests';

const CHANGED_RESOURCES = {
  clients: ['clients', 'documents'],
  items: ['items'],
  invoices: ['documents', 'payments', 'clients', 'organisation'],
  statement: ['bankLines'],
};

export const importActions = {
  sendImportFile: (kind, upload) => (dispatch, getState, services) => {
    const sendFile = () => services.imports.sendFile(kind, upload);
    return upload.options.dryRun
      ? sendFile()
      : dispatch(sendWrite(CHANGED_RESOURCES[kind], sendFile));
  },

  undoImport: ({id, kind}) =>
    sendWrite(CHANGED_RESOURCES[kind], services => services.imports.undo(id)),
};
