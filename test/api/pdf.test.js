import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {createDraft, createInvoice} from '../support/billing.js';
import {PDF_BYTES, PNG_BYTES, uploadFile} from '../support/media.js';
import {readPdf} from '../support/pdf.js';
import {describeApi} from '../support/suites.js';

describeApi('document PDFs', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  const fetchPdf = async ({id}) =>
    readPdf(await admin.get(`/documents/${id}/pdf`));

  it('prints the number, both parties and the total', async () => {
    const {text} = await fetchPdf(await createInvoice(admin));

    for (const expected of [
      /Tax Invoice/i,
      /INV\/26-27\/0001/,
      /Test Studio LLP/,
      /Kaveri Organics/,
      /₹2,360\.00/,
    ]) {
      assert.match(text, expected);
    }
  });

  it('names the file after the number', async () => {
    const {id} = await createInvoice(admin);

    const {headers} = await admin.send('GET', `/documents/${id}/pdf`);

    assert.match(headers.get('Content-Disposition'), /INV-26-27-0001.*\.pdf/);
  });

  it('marks a draft', async () => {
    assert.match((await fetchPdf(await createDraft(admin))).text, /draft/i);
  });

  it('marks a cancelled invoice', async () => {
    const invoice = await createInvoice(admin);
    await admin.post(`/invoices/${invoice.id}/cancel`);

    assert.match((await fetchPdf(invoice)).text, /cancelled/i);
  });

  it('keeps the names from the time of issue', async () => {
    const invoice = await createInvoice(admin);
    const original = await fetchPdf(invoice);
    await admin.patch('/organisation', {name: 'Renamed'});
    await admin.patch(`/clients/${invoice.clientId}`, {name: 'Renamed'});

    assert.equal((await fetchPdf(invoice)).text, original.text);
  });

  it('keeps the logo from the time of issue', async () => {
    await admin.patch('/organisation', {
      logoUrl: await uploadFile(admin, PNG_BYTES),
    });
    const invoice = await createInvoice(admin);
    await admin.patch('/organisation', {logoUrl: null});

    assert.equal((await fetchPdf(invoice)).imageCount, 1);
  });

  it('renders its own PDF when one was uploaded', async () => {
    const invoice = await createInvoice(admin);
    await admin.patch(`/documents/${invoice.id}`, {
      pdfUrl: await uploadFile(admin, PDF_BYTES),
    });

    assert.match((await fetchPdf(invoice)).text, /INV\/26-27\/0001/);
  });
});
