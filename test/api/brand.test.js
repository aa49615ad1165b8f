import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {createDraft, createInvoice, recordPayment} from '../support/billing.js';
import {PDF_BYTES, PNG_BYTES, uploadFile} from '../support/media.js';
import {convertQuote, createAcceptedQuote} from '../support/quotes.js';
import {
  createDebtor,
  listReceivedMails,
  sendReminder,
} from '../support/reminders.js';
import {describeApi} from '../support/suites.js';
import {readDocumentPdf} from '../support/timeBilling.js';

const UDYAM_NUMBER = 'UDYAM-KR-03-0012345';

describeApi("the firm's own documents and mail", server => {
  let admin, client, invoice;

  beforeEach(async () => {
    ({admin, client, invoice} = await createDebtor(server));
  });

  const updateOrganisation = changes => admin.patch('/organisation', changes);
  const fetchPdfBytes = ({id}) => admin.get(`/documents/${id}/pdf`);
  const applyBrand = async () =>
    updateOrganisation({
      brandColor: '#FACC15',
      signatureUrl: await uploadFile(admin, PNG_BYTES),
    });

  async function receiveReminder() {
    await sendReminder(admin, client);
    return _.first(await listReceivedMails(server, admin, client));
  }

  it('takes codes as people type them', async () => {
    assertFields(
      await updateOrganisation({
        brandColor: 'f80',
        corporateId: 'aab 1234',
        udyamNumber: 'udyam kr 03 0012345',
      }),
      {
        brandColor: '#FF8800',
        corporateId: 'AAB-1234',
        udyamNumber: UDYAM_NUMBER,
      },
    );
  });

  it('refuses a malformed code', async () => {
    for (const name of ['brandColor', 'pan', 'corporateId', 'udyamNumber']) {
      await assertFieldError(updateOrganisation({[name]: 'red'}), name);
    }
  });

  it('signs an issued invoice, and not a draft', async () => {
    await applyBrand();

    const draftPdf = await readDocumentPdf(admin, await createDraft(admin));
    const issuedPdf = await readDocumentPdf(admin, await createInvoice(admin));

    assert.deepEqual([draftPdf.imageCount, issuedPdf.imageCount], [0, 1]);
  });

  it('leaves an earlier invoice as it looked', async () => {
    const expected = await fetchPdfBytes(invoice);

    await applyBrand();

    assert.deepEqual(await fetchPdfBytes(invoice), expected);
  });

  it('keeps the colour and signature from the time of issue', async () => {
    await applyBrand();
    const brandedInvoice = await createInvoice(admin);
    const expected = await fetchPdfBytes(brandedInvoice);

    await updateOrganisation({brandColor: null, signatureUrl: null});

    assert.deepEqual(await fetchPdfBytes(brandedInvoice), expected);
  });

  it("prints the GSTIN's PAN, the CIN and the Udyam number", async () => {
    const {gstin} = await updateOrganisation({
      corporateId: 'U72900KA2019PTC123456',
      udyamNumber: UDYAM_NUMBER,
    });

    const {text} = await readDocumentPdf(admin, await createInvoice(admin));

    for (const expected of [
      `PAN ${gstin.slice(2, 12)}`,
      'CIN U72900KA2019PTC123456',
      UDYAM_NUMBER,
    ]) {
      assert.ok(text.includes(expected), text);
    }
  });

  it("prints the proposal's number, also after Cancel and edit", async () => {
    const {id} = await convertQuote(
      admin,
      await createAcceptedQuote(admin),
      'invoice',
    );
    await admin.post(`/invoices/${id}/issue`);

    const {text} = await readDocumentPdf(
      admin,
      await admin.post(`/invoices/${id}/revise`),
    );

    assert.match(text, /Proposal QT\/26-27\/0001/);
  });

  it('drops the uploaded PDF at a payment', async () => {
    const path = `/documents/${invoice.id}`;
    await admin.patch(path, {pdfUrl: await uploadFile(admin, PDF_BYTES)});

    await recordPayment(admin, invoice, {amount: 1000});

    assertFields(await admin.get(path), {pdfUrl: null});
  });

  it('mails in the colour, with the logo inline', async () => {
    await updateOrganisation({
      brandColor: '#FACC15',
      logoUrl: await uploadFile(admin, PNG_BYTES),
    });

    const {html, attachments} = await receiveReminder();

    assert.match(html, /background:#FACC15;color:#000000/);
    assert.ok(html.includes(`src="cid:${_.last(attachments).cid}"`));
    assert.doesNotMatch(html, /kaambahi/i);
  });

  it("wraps a proposal's long title in its mail", async () => {
    const title = 'Brand identity, packaging and launch website';
    const {id} = await createAcceptedQuote(admin, {clientId: client.id, title});
    await admin.post(`/documents/${id}/email`, {to: client.email});

    const [{html}] = await listReceivedMails(server, admin, client);

    assert.ok(html.includes(`white-space:normal">${title}`), html);
  });

  for (const [isMicroOrSmall, gstin, isStated] of [
    [true, '29AAKFK5678B1Z2', true],
    [true, null, false],
    [false, '29AAKFK5678B1Z2', false],
  ]) {
    it(`${isStated ? 'states' : 'omits'} the 45 days for isMicroOrSmall=${isMicroOrSmall} and a client's gstin=${gstin}`, async () => {
      await updateOrganisation({isMicroOrSmall, udyamNumber: UDYAM_NUMBER});
      await admin.patch(`/clients/${client.id}`, {gstin});

      const {text} = await receiveReminder();

      assert.equal(/UDYAM-KR-03-0012345.*45 days/.test(text), isStated);
    });
  }

  it('needs the Udyam number of a micro or small enterprise', () =>
    assertFieldError(
      updateOrganisation({isMicroOrSmall: true}),
      'udyamNumber',
    ));
});
