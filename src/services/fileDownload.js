import _ from 'lodash';

/**
 * Downloads `url` straight to a device file, so that neither memory nor the
 * request timeout limits its size. `files` is the device part. As an axios
 * adapter it shares the token refresh and the errors of every other request.
 */
export const downloadToFile = (http, url, {files, name, type, onProgress}) =>
  http.credentials.sendAuthorised({
    url,
    async adapter(config) {
      const {status, headers, file, errorBody} = await files.downloadFile({
        url: `${_.trimEnd(config.baseURL, '/')}${url}`,
        headers: {Authorization: config.headers.Authorization},
        name,
        type,
        idleTimeoutMs: config.timeout,
        onProgress,
      });
      return {
        config,
        status,
        headers: _.mapKeys(headers, (value, key) => key.toLowerCase()),
        data: status === 200 ? file : errorBody,
      };
    },
  });
