import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {addMember} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {
  buildLine,
  createClient,
  createInvoice,
  recordPayment,
} from '../support/billing.js';
import {fetchArchive} from '../support/dataExport.js';
import {createLink} from '../support/paymentLinks.js';
import {createDebtor, sendReminder} from '../support/reminders.js';
import {describeApi} from '../support/suites.js';

describeApi('data export', server => {
  let admin, client, invoice;

  beforeEach(async () => {
    ({admin, client, invoice} = await createDebtor(server));
  });

  const findRow = async (fileName, match) =>
    _.find((await fetchArchive(admin))[fileName], match);

  it('names the client and the invoice of a payment', async () => {
    const {id} = await recordPayment(admin, invoice, {amount: 1000});

    assertFields(await findRow('payments.csv', {id}), {
      client_name: client.name,
      invoice_number: invoice.number,
      amount: '1000.00',
    });
  });

  it('holds every line of a long document, in order', async () => {
    const lines = _.times(500, index =>
      buildLine({description: `Line ${index}`}),
    );
    const {id} = await createInvoice(admin, {lines});

    const rows = _.filter((await fetchArchive(admin))['document_lines.csv'], {
      document_id: id,
    });

    assert.deepEqual(_.map(rows, 'description'), _.map(lines, 'description'));
    assertFields(rows[499], {
      line_number: '500',
      hsn_sac: '998311',
      unit_price: '1000.00',
      tax: '360.00',
    });
  });

  it('keeps quotes, commas, line breaks and Devanagari', async () => {
    const billingAddress = '"शांति", 2nd floor\nPune';
    const {id} = await createClient(admin, {billingAddress});

    assertFields(await findRow('clients.csv', {id}), {
      billing_address: billingAddress,
    });
  });

  it('escapes text that a spreadsheet would evaluate', async () => {
    const {id} = await createClient(admin, {name: '=1+1'});

    assertFields(await findRow('clients.csv', {id}), {name: "'=1+1"});
  });

  it('keeps a negative amount as a number', async () => {
    const {id} = await createInvoice(admin, {
      lines: [buildLine({qty: 1, unitPrice: '1005.50'})],
    });

    assertFields(await findRow('documents.csv', {id}), {round_off: '-0.50'});
  });

  it('holds no payment link token or password hash', async () => {
    await sendReminder(admin, client);
    const token = _.last((await createLink(admin, invoice)).url.split('/'));

    const text = JSON.stringify(await fetchArchive(admin));

    assert.ok(!text.includes(token));
    assert.doesNotMatch(text, /argon2/);
  });

  it('is refused to a manager', async () => {
    const manager = await addMember(server, admin, 'manager');

    await assert.rejects(manager.get('/export'), {status: 403});
  });
});
