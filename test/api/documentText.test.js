import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {pickEditableFields} from '@kaambahi/domain/documents/form';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {buildLine, createDraft} from '../support/billing.js';
import {creditRemainder} from '../support/creditNotes.js';
import {describeApi} from '../support/suites.js';

const buildLines = (lineCount, description) =>
  _.times(lineCount, () => buildLine({description}));
const LONG_TEXT = 'Consulted.'.repeat(100);

describeApi("the limit on a document's text", server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  /** Stores 101,000 characters, as release 1.0.0 could. */
  async function createOversizedDraft() {
    const draft = await createDraft(admin, {lines: buildLines(101, 'Short')});
    const {documents} = server.parts.store;
    const stored = await documents.find(draft.orgId, draft.id);
    await documents.updateDraft({
      ...stored,
      lines: stored.lines.map(line => ({...line, description: LONG_TEXT})),
    });
    return admin.get(`/documents/${draft.id}`);
  }

  it('accepts 100,000 characters', async () => {
    const {lines} = await createDraft(admin, {
      lines: buildLines(100, LONG_TEXT),
    });

    assert.equal(lines.length, 100);
  });

  it('refuses one more, and names the limit', async () => {
    const lines = [...buildLines(100, LONG_TEXT), ...buildLines(1, 'A')];

    await assert.rejects(createDraft(admin, {lines}), {
      status: 422,
      detail: /100000 characters in all/,
    });
  });

  it('lets a longer stored draft open in the editor', async () => {
    const {lines} = pickEditableFields(await createOversizedDraft());

    assert.equal(_.sumBy(lines, 'description.length'), 101_000);
  });

  it('lets a longer stored draft print', async () => {
    const {id} = await createOversizedDraft();

    assert.match(String(await admin.get(`/documents/${id}/pdf`)), /^%PDF-/);
  });

  it('lets a longer stored draft be issued and credited', async () => {
    const {id} = await createOversizedDraft();
    const invoice = await admin.post(`/invoices/${id}/issue`);

    assert.equal((await creditRemainder(admin, invoice)).total, invoice.total);
  });
});
