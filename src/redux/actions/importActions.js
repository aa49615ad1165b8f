import {sendWrite} from '../cache/requests';

const CHANGED_RESOURCES = {
  clients: ['clients', 'documents'],
  items: ['items'],
  invoices: ['documents', 'clients', 'organisation'],
};

export const importActions = {
  sendImportFile: (kind, upload) => (dispatch, getState, services) => {
    const sendFile = () => services.imports.sendFile(kind, upload);
    return upload.options.dryRun
      ? sendFile()
      : dispatch(sendWrite(CHANGED_RESOURCES[kind], sendFile));
  },
};
