import assert from 'node:assert/strict';
import {before, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {buildUpload} from '../support/apiClient.js';
import {createDraft, createInvoice, recordPayment} from '../support/billing.js';
import {uploadFile} from '../support/media.js';
import {describeApi} from '../support/suites.js';

describeApi('unknown fields', server => {
  let admin;

  before(async () => {
    admin = await createAdmin(server);
  });

  const assertSuggestion = (request, name, suggestedName) =>
    assert.rejects(request, {
      status: 422,
      fields: {
        [name]: `"${name}" is not a field of this request. Did you mean "${suggestedName}"?`,
      },
    });

  it('suggests placeOfSupply for place_of_supply', () =>
    assertSuggestion(
      createDraft(admin, {place_of_supply: '27'}),
      'place_of_supply',
      'placeOfSupply',
    ));

  it('suggests tds for TDS', async () =>
    assertSuggestion(
      recordPayment(admin, await createInvoice(admin), {TDS: 200}),
      'TDS',
      'tds',
    ));

  it('suggests dryRun for dryrun', () =>
    assertSuggestion(
      admin.post(
        '/imports/clients?dryrun=true',
        buildUpload('Name,State\nTunga,Karnataka', 'clients.csv'),
      ),
      'dryrun',
      'dryRun',
    ));

  it('refuses a field of another kind of record', () =>
    assert.rejects(
      admin.post('/clients', {
        name: 'Tunga',
        stateCode: '29',
        address: '1 MG Road',
      }),
      {status: 422},
    ));

  it('refuses a name that every object inherits', () =>
    assert.rejects(createDraft(admin, {constructor: 1}), {status: 422}));

  it('refuses an unknown filter in a batched read', async () => {
    const {results} = await admin.post('/batch', {
      reads: [{path: '/documents', query: {client: 'Tunga'}}],
    });

    assert.deepEqual(Object.keys(results[0].body.fields), ['client']);
  });

  it('names at most 20', () =>
    assert.rejects(
      createDraft(admin, {..._.range(1000)}),
      ({fields}) => _.size(fields) === 20,
    ));

  it('drops the PDF of a draft that is sent back with an edit', async () => {
    const path = `/documents/${(await createDraft(admin)).id}`;
    const draft = await admin.patch(path, {
      pdfUrl: await uploadFile(admin, await admin.get(`${path}/pdf`)),
    });

    const {pdfUrl} = await admin.patch(path, {...draft, discount: 1000});

    assert.equal(pdfUrl, null);
  });

  it('ignores the totals of a draft that is sent back with an edit', async () => {
    const draft = await createDraft(admin);

    const {total} = await admin.patch(`/documents/${draft.id}`, {
      ...draft,
      discount: 1000,
    });

    assert.equal(total, '1180.00');
  });
});
