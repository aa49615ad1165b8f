import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import sharp from 'sharp';
import {addMember, createAdmin} from '../support/accounts.js';
import {
  assertFieldError,
  assertFields,
  buildUpload,
} from '../support/apiClient.js';
import {createDraft, createInvoice} from '../support/billing.js';
import {
  getStatus,
  PDF_BYTES,
  PNG_BYTES,
  removeUnusedAfter,
  uploadFile,
} from '../support/media.js';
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

  for (const [fileName, expected] of [
    ['Bill 12.PDF', 'Bill 12.pdf'],
    ['रसीद.pdf', 'रसीद.pdf'],
    ['../a:b*.exe', '..ab.exe.pdf'],
    ['?', 'file.pdf'],
    ['x'.repeat(250), `${'x'.repeat(59)}….pdf`],
  ]) {
    it(`names a PDF ${expected}`, async () => {
      const {name} = await admin.post(
        `/media?name=${encodeURIComponent(fileName)}`,
        buildUpload(PDF_BYTES, 'upload'),
      );

      assert.equal(name, expected);
    });
  }

  it('hides an unused upload from everyone but its uploader', async () => {
    const member = await addMember(server, admin, 'member');

    assert.equal(
      await getStatus(admin, await uploadFile(member, PNG_BYTES)),
      404,
    );
  });

  it('keeps an earlier logo for finance roles only', async () => {
    const member = await addMember(server, admin, 'member');
    const logoUrl = await uploadFile(admin, PNG_BYTES);
    await admin.patch('/organisation', {logoUrl});
    await admin.patch('/organisation', {logoUrl: null});
    await removeUnusedAfter(server, 25);

    assert.equal(await getStatus(admin, logoUrl), 200);
    assert.equal(await getStatus(member, logoUrl), 404);
  });

  it('returns a square JPEG as the thumbnail of an image', async () => {
    const url = await uploadFile(admin, PNG_BYTES);

    assertFields(await sharp(await admin.get(`${url}/thumbnail`)).metadata(), {
      format: 'jpeg',
      width: 240,
      height: 240,
    });
  });

  it('has no thumbnail for a PDF', async () => {
    const url = await uploadFile(admin, PDF_BYTES);

    assert.equal(await getStatus(admin, `${url}/thumbnail`), 404);
  });

  for (const [hourCount, status] of [
    [23, 200],
    [25, 404],
  ]) {
    it(`answers ${status} for an upload left unused for ${hourCount} hours`, async () => {
      const url = await uploadFile(admin, PNG_BYTES);
      await removeUnusedAfter(server, hourCount);

      assert.equal(await getStatus(admin, url), status);
    });
  }

  it('removes a PDF that its document has dropped', async () => {
    const {id} = await createDraft(admin);
    const pdfUrl = await uploadFile(admin, PDF_BYTES);
    await admin.patch(`/documents/${id}`, {pdfUrl});
    await admin.post(`/invoices/${id}/issue`);
    await removeUnusedAfter(server, 25);

    assert.equal(await getStatus(admin, pdfUrl), 404);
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
