import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {addMember, createAdmin} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {createDraft, createInvoice} from '../support/billing.js';
import {PDF_BYTES, PNG_BYTES, uploadFile} from '../support/media.js';
import {describeApi} from '../support/suites.js';

describeApi('media', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  it('returns the bytes of a PDF', async () => {
    assert.deepEqual(
      await admin.get(await uploadFile(admin, PDF_BYTES)),
      PDF_BYTES,
    );
  });

  it('takes the type from the bytes, not the file name', async () => {
    const {headers} = await admin.send(
      'GET',
      await uploadFile(admin, PNG_BYTES, 'logo.jpg'),
    );

    assert.equal(headers.get('Content-Type'), 'image/png');
  });

  for (const [name, bytes] of [
    ['an SVG', '<svg></svg>'],
    ['an empty file', ''],
    ['a truncated PNG', PNG_BYTES.subarray(0, 200)],
  ]) {
    it(`rejects ${name}`, () =>
      assertFieldError(uploadFile(admin, bytes, 'logo.png'), 'file'));
  }

  it('rejects a request without a file', () =>
    assertFieldError(admin.post('/media', {}), 'file'));

  for (const [name, bytes, megabytes] of [
    ['PNG', PNG_BYTES, 2],
    ['PDF', PDF_BYTES, 10],
  ]) {
    it(`rejects a ${name} over ${megabytes} MB`, () =>
      assert.rejects(
        uploadFile(admin, Buffer.concat([bytes], megabytes * 2 ** 20 + 1)),
        {status: 413, detail: new RegExp(` ${megabytes} MB`)},
      ));
  }

  it('shows a logo to members', async () => {
    const member = await addMember(server, admin, 'member');

    assert.equal(
      (await member.send('GET', await uploadFile(admin, PNG_BYTES))).status,
      200,
    );
  });

  it('hides a PDF from members', async () => {
    const member = await addMember(server, admin, 'member');

    await assert.rejects(member.get(await uploadFile(admin, PDF_BYTES)), {
      status: 404,
    });
  });

  it('rejects an external logoUrl', () =>
    assertFieldError(
      admin.patch('/organisation', {logoUrl: 'https://firm.example/logo.png'}),
      'logoUrl',
    ));

  it('rejects a PDF as logoUrl', async () => {
    const logoUrl = await uploadFile(admin, PDF_BYTES);

    await assertFieldError(admin.patch('/organisation', {logoUrl}), 'logoUrl');
  });

  it('attaches a PDF to an issued invoice', async () => {
    const {id} = await createInvoice(admin);
    const pdfUrl = await uploadFile(admin, PDF_BYTES);
    await admin.patch(`/documents/${id}`, {pdfUrl});

    assertFields(await admin.get(`/documents/${id}`), {pdfUrl});
  });

  it("detaches a draft's PDF at issue", async () => {
    const {id} = await createDraft(admin);
    await admin.patch(`/documents/${id}`, {
      pdfUrl: await uploadFile(admin, PDF_BYTES),
    });

    assert.equal((await admin.post(`/invoices/${id}/issue`)).pdfUrl, null);
  });
});
