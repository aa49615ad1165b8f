import assert from 'node:assert/strict';
import _ from 'lodash';
import {assertDocumentedResponse} from './openApi.js';

async function readResponse(response) {
  const isJson = response.headers.get('Content-Type')?.includes('json');
  const body = isJson
    ? await response.json()
    : Buffer.from(await response.arrayBuffer());
  return {status: response.status, headers: response.headers, body};
}

/**
 * An HTTP client for `session`. `send` resolves with any response. `get`,
 * `post`, `patch` and `delete` resolve with the body, and reject with an error
 * that carries the problem's fields, for `assert.rejects(call, {status, code})`.
 * Each of them rejects with an AssertionError if OpenAPI does not describe the response.
 */
export function createApiClient(baseUrl, session = {}) {
  async function send(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const url = `${baseUrl}${path}`;
    const response = await fetch(url, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && {'Content-Type': 'application/json'}),
        ...(session.accessToken && {
          Authorization: `Bearer ${session.accessToken}`,
        }),
        ...headers,
      },
    });
    const result = await readResponse(response);
    assertDocumentedResponse(method, url, result);
    return result;
  }

  const createMethod = method => async (path, body, headers) => {
    const response = await send(method, path, body, headers);
    if (response.status >= 400) {
      const message = `${method} ${path} returned ${JSON.stringify(response.body)}`;
      throw Object.assign(new Error(message), response.body);
    }
    return response.body;
  };

  return {
    ...session,
    send,
    get: createMethod('GET'),
    post: createMethod('POST'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

export function buildUpload(bytes, fileName) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), fileName);
  return form;
}

/** Asserts the fields that `expected` names, and ignores the others. */
export const assertFields = (record, expected) =>
  assert.deepEqual(_.pick(record, Object.keys(expected)), expected);

/** Asserts a 422 whose only message is at `fieldPath`. */
export const assertFieldError = (call, fieldPath) =>
  assert.rejects(call, error => {
    assert.equal(error.status, 422);
    assert.deepEqual(Object.keys(error.fields), [fieldPath]);
    return true;
  });
