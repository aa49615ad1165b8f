import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {buildLine, createDraft} from '../support/billing.js';
import {
  convertQuote,
  createAcceptedQuote,
  createSentQuote,
} from '../support/quotes.js';
import {describeApi} from '../support/suites.js';
import {createProject} from '../support/work.js';

describeApi('quote conversion', server => {
  let admin;
  let quote;

  beforeEach(async () => {
    admin = await createAdmin(server);
    quote = await createAcceptedQuote(admin, {
      discount: 10,
      introHtml: '<p>Hello</p>',
    });
  });

  const convertTo = to => convertQuote(admin, quote, to);
  const listIds = async query =>
    _.map((await admin.get(`/documents?${query}`)).items, 'id');

  async function issueConvertedInvoice() {
    const {id} = await convertTo('invoice');
    return admin.post(`/invoices/${id}/issue`);
  }

  it("gives the invoice the company's terms, not the proposal's", async () => {
    await admin.patch('/organisation', {defaultTerms: 'Pay by NEFT.'});
    const proposal = await createAcceptedQuote(admin, {
      terms: 'Valid for 30 days.',
    });

    assert.equal(
      (await convertQuote(admin, proposal, 'invoice')).terms,
      'Pay by NEFT.',
    );
  });

  it("taxes the invoice by the client's corrected state", async () => {
    const accepted = await createAcceptedQuote(admin);
    await admin.patch(`/clients/${accepted.clientId}`, {stateCode: '27'});

    assertFields(await convertQuote(admin, accepted, 'invoice'), {
      placeOfSupply: '27',
      igst: '1080.00',
    });
  });

  it('lists the quote and its invoice together when no type is given', async () => {
    const accepted = await createAcceptedQuote(admin);
    await convertQuote(admin, accepted, 'invoice');

    const {items} = await admin.get(`/documents?clientId=${accepted.clientId}`);

    assert.deepEqual(items.map(({type}) => type).sort(), ['invoice', 'quote']);
  });

  it('copies the lines and discount into a linked draft invoice', async () => {
    assertFields(await convertTo('invoice'), {
      ..._.pick(quote, ['clientId', 'lines', 'discount', 'total']),
      type: 'invoice',
      status: 'draft',
      sourceQuoteId: quote.id,
      introHtml: null,
    });
  });

  for (const to of ['invoice', 'project']) {
    it(`returns the same ${to} when repeated`, async () => {
      const {id} = await convertTo(to);

      assertFields(await convertTo(to), {id});
    });

    it(`refuses to make the ${to} of an unanswered quote`, async () =>
      assert.rejects(convertQuote(admin, await createSentQuote(admin), to), {
        status: 409,
        code: 'quote_not_accepted',
      }));
  }

  it('makes a new invoice after the first was deleted', async () => {
    const first = await convertTo('invoice');
    await admin.delete(`/documents/${first.id}`);

    const second = await convertTo('invoice');

    assert.deepEqual(await listIds(`sourceQuoteId=${quote.id}`), [second.id]);
  });

  it('makes a new invoice after the first was cancelled', async () => {
    const {id} = await issueConvertedInvoice();
    await admin.post(`/invoices/${id}/cancel`);

    assertFields(await convertTo('invoice'), {status: 'draft'});
  });

  it('returns the copy that Cancel and edit made', async () => {
    const {id} = await issueConvertedInvoice();
    const revision = await admin.post(`/invoices/${id}/revise`);

    assertFields(await convertTo('invoice'), {id: revision.id});
  });

  it('does not link a duplicate of the invoice to the quote', async () => {
    const {id} = await convertTo('invoice');

    assertFields(await admin.post(`/documents/${id}/duplicate`), {
      sourceQuoteId: null,
    });
  });

  it('makes a project for the client, with the caller on it', async () => {
    assertFields(await convertTo('project'), {
      name: 'Research',
      clientId: quote.clientId,
      memberIds: [admin.member.id],
    });
  });

  it("names the project after the intro's opening heading", async () => {
    quote = await createAcceptedQuote(admin, {
      introHtml: '<h2>R&amp;D <i>portal</i></h2><p>Hello</p>',
    });

    assertFields(await convertTo('project'), {name: 'R&D portal'});
  });

  it('budgets the quoted hours', async () => {
    quote = await createAcceptedQuote(admin, {
      lines: [
        buildLine({qty: 40, unit: 'hour'}),
        buildLine({qty: 2.5, unit: 'Hrs'}),
        buildLine({qty: 3, unit: 'month'}),
      ],
    });

    assert.equal(Number((await convertTo('project')).budgetHours), 42.5);
  });

  for (const [description, prices, discount, hourlyRate] of [
    [
      'takes the one price of the quoted hours as its rate',
      [1500, 1500],
      0,
      '1500.00',
    ],
    ['sets no rate for hours at two prices', [1500, 900], 0, null],
    ['sets no rate for discounted hours', [1500], 100, null],
  ]) {
    it(description, async () => {
      const lines = prices.map(unitPrice =>
        buildLine({unit: 'hour', unitPrice}),
      );
      quote = await createAcceptedQuote(admin, {lines, discount});

      assertFields(await convertTo('project'), {hourlyRate});
    });
  }

  for (const [first, second] of [
    ['invoice', 'project'],
    ['project', 'invoice'],
  ]) {
    it(`lists the quote and its invoice under the project, ${first} first`, async () => {
      await createDraft(admin);
      const {invoice, project} = {
        [first]: await convertTo(first),
        [second]: await convertTo(second),
      };

      assert.deepEqual(await listIds(`projectId=${project.id}`), [
        invoice.id,
        quote.id,
      ]);
    });
  }

  it('does not link a duplicate of the quote to the project', async () => {
    await convertTo('project');

    assertFields(await admin.post(`/documents/${quote.id}/duplicate`), {
      projectId: null,
    });
  });

  it("refuses an invoice for another organisation's project", async () => {
    const {id} = await createProject(await createAdmin(server));

    await assertFieldError(createDraft(admin, {projectId: id}), 'projectId');
  });
});
