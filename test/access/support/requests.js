import _ from 'lodash';
import {buildUpload} from '../../support/apiClient.js';
import {assertDocumentedResponse} from '../../support/openApi.js';

export const buildPath = (pattern, params) =>
  pattern.replace(/:(\w+)/g, (match, name) => params[name]);

function encodeBody({bodyFormat}, {body, file}) {
  if (bodyFormat === 'multipart') {
    const upload = buildUpload(file, 'upload');
    _.forOwn(body, (value, name) => upload.append(name, value));
    return upload;
  }
  return bodyFormat === 'form'
    ? new URLSearchParams(body)
    : JSON.stringify(body);
}

/**
 * Sends `sample`, which is `{params?, query?, body?, file?, headers?, rawBody?}`,
 * to `route` as `caller`. `params` and `rawBody` are sent without encoding.
 */
export async function sendSample(server, route, caller, sample) {
  const {params, query, headers, rawBody} = sample;
  const url = `${server.url}${buildPath(route.path, params)}?${new URLSearchParams(query)}`;
  const method = route.method.toUpperCase();
  const response = await fetch(url, {
    method,
    body: rawBody ?? encodeBody(route, sample),
    headers: {
      ...(caller.accessToken && {
        Authorization: `Bearer ${caller.accessToken}`,
      }),
      ...headers,
    },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('Content-Type')?.includes('json');
  const result = {
    ..._.pick(response, ['ok', 'status', 'headers']),
    bytes,
    body: isJson ? JSON.parse(bytes) : undefined,
  };
  assertDocumentedResponse(method, url, result);
  return result;
}
