import assert from 'node:assert/strict';
import {it} from 'node:test';
import {describeApi} from '../support/suites.js';

describeApi('compression', server => {
  async function fetchContentEncoding(acceptedEncoding) {
    const {headers} = await server.anonymous.send(
      'GET',
      '/openapi.json',
      undefined,
      {'Accept-Encoding': acceptedEncoding},
    );
    return headers.get('Content-Encoding');
  }

  it('compresses JSON for a client that accepts gzip', async () => {
    assert.equal(await fetchContentEncoding('gzip'), 'gzip');
  });

  it('sends plain JSON to a client that accepts no encoding', async () => {
    assert.equal(await fetchContentEncoding('identity'), null);
  });
});
