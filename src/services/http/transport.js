/* global TextDecoder */
import axios from 'axios';
import {ApiError} from './ApiError';

const TIMEOUT_MS = 20_000;
const CONNECTION_CHECK_TIMEOUT_MS = 3000;

// A captive portal or a proxy can answer with any status, but not with this header.
const isFromApi = response => Boolean(response?.headers['kaambahi-api']);

// axios returns JSON that it cannot parse as text.
const isTruncated = ({headers, data}) =>
  headers['content-type']?.includes('json') && typeof data === 'string';

const parseProblem = ({config, data}) =>
  config.responseType === 'arraybuffer'
    ? JSON.parse(new TextDecoder().decode(data))
    : data;

export function createTransport({apiUrl, isOnline, onOnline}) {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: TIMEOUT_MS,
    allowAbsoluteUrls: false,
    validateStatus: null,
  });

  /** Goes online if the server answers, because iOS can still report no link after the app resumes. */
  async function checkConnection() {
    const response = await client
      .get('/health', {timeout: CONNECTION_CHECK_TIMEOUT_MS})
      .catch(() => null);
    if (isFromApi(response)) {
      onOnline();
    }
    return isOnline();
  }

  /** Resolves with the body, or rejects with an ApiError. */
  async function sendRequest(config) {
    // A separate check, so that `offline` still proves that nothing was sent.
    if (!isOnline() && !(await checkConnection())) {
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
  }

  return {sendRequest, checkConnection};
}
