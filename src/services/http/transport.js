import axios from 'axios';
import {ApiError} from './ApiError';

const TIMEOUT_MS = 20_000;

/** Returns `sendRequest(config)`, which resolves with the body or rejects with an ApiError. */
export function createTransport({apiUrl, isOnline}) {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: TIMEOUT_MS,
    allowAbsoluteUrls: false,
    validateStatus: null,
  });

  return async function sendRequest(config) {
    if (!isOnline()) {
      throw new ApiError({code: 'offline'});
    }
    const response = await client.request(config).catch(() => null);
    // A captive portal or a proxy can answer with any status, but not with this header.
    if (!response?.headers['kaambahi-api']) {
      throw new ApiError({code: 'unreachable'});
    }
    if (response.status >= 400) {
      throw new ApiError({
        code: 'unexpected',
        ...response.data,
        status: response.status,
      });
    }
    return response.data;
  };
}
