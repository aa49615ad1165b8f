import {throwAsLedgerError} from './ApiError';
import {createBatchReader} from './batching';
import {createCredentials} from './credentials';
import {addIdempotencyKeys} from './idempotency';
import {createTransport} from './transport';

export function createHttpClient({
  device,
  isOnline,
  onOnline,
  onSessionExpired,
}) {
  const {sendRequest, checkConnection} = createTransport({
    apiUrl: device.apiUrl,
    isOnline,
    onOnline,
  });
  const credentials = createCredentials({
    keychain: device.keychain,
    sendRequest,
    onSessionExpired,
  });
  const {get, clearResponses} = createBatchReader(credentials.sendAuthorised);
  const sendWrite = addIdempotencyKeys(credentials.sendAuthorised);
  const post = (url, data, config) =>
    sendWrite({method: 'post', url, data, ...config});

  return {
    credentials,
    checkConnection,
    clearResponses,
    get,
    post,
    patch: (url, data, config) =>
      sendWrite({method: 'patch', url, data, ...config}),
    delete: (url, config) => sendWrite({method: 'delete', url, ...config}),
    getPublic: url => sendRequest({url}),
    postPublic: (url, data) => sendRequest({method: 'post', url, data}),

    /** For writes that number a document or move money. Without a connection they say "Connect to issue". */
    postToLedger: (url, data) => post(url, data).catch(throwAsLedgerError),

    getBytes: async (url, params, config) =>
      new Uint8Array(
        await credentials.sendAuthorised({
          url,
          params,
          responseType: 'arraybuffer',
          ...config,
        }),
      ),

    async postFile(url, file, config) {
      const form = new FormData();
      form.append('file', await device.files.toFormPart(file));
      return post(url, form, config);
    },
  };
}
