/* global TextDecoder */
import axios from 'axios';
import {ApiError} from './ApiError';

const TIMEOUT_MS = 20_000;

// A captive portal or a proxy can answer with any status, but not with this header.
const isFromApi = response => Boolean(response?.headers['kaambahi-api']);

// axios returns JSON that it cannot parse as text.
const isTruncated = ({headers, data}) =>
  headers['content-type']?.includes('json') && typeof data === 'string';

const parseProblem = ({config, data}) =>
  config.responseType === 'arraybuffer'
    ? JSON.parse(new TextDecoder().decode(data))
    : data;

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
    if (!isFromApi(response) || isTruncated(response)) {
      throw new ApiError({code: 'unreachable'});
    }
    if (response.status >= 400) {
      throw new ApiError({
        code: 'unexpected',
        ...parseProblem(response),
        status: response.status,
      });
    }
    return response.data;
  };
}
