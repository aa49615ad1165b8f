import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {addMinutes} from '@kaambahi/domain/calendar';
import {removeUnusedPdfs} from '../../server/operations/unusedPdfs.js';
import {createAdmin} from '../support/accounts.js';
import {createInvoice} from '../support/billing.js';
import {PDF_BYTES, PNG_BYTES, uploadFile} from '../support/media.js';
import {START_TIME} from '../support/server.js';
import {describeApi} from '../support/suites.js';

describeApi('removal of unused PDFs', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  async function getStatusAfterRemoval(url, {ageHours}) {
    await removeUnusedPdfs({
      store: server.parts.store,
      now: addMinutes(START_TIME, ageHours * 60),
    });
    return (await admin.send('GET', url)).status;
  }

  it('removes a PDF that no document refers to', async () => {
    const url = await uploadFile(admin, PDF_BYTES);

    assert.equal(await getStatusAfterRemoval(url, {ageHours: 25}), 404);
  });

  it('keeps a recent upload', async () => {
    const url = await uploadFile(admin, PDF_BYTES);

    assert.equal(await getStatusAfterRemoval(url, {ageHours: 23}), 200);
  });

  it("keeps a document's PDF", async () => {
    const pdfUrl = await uploadFile(admin, PDF_BYTES);
    const {id} = await createInvoice(admin);
    await admin.patch(`/documents/${id}`, {pdfUrl});

    assert.equal(await getStatusAfterRemoval(pdfUrl, {ageHours: 25}), 200);
  });

  it('keeps images, which issued documents may print', async () => {
    const url = await uploadFile(admin, PNG_BYTES);

    assert.equal(await getStatusAfterRemoval(url, {ageHours: 25}), 200);
  });
});
