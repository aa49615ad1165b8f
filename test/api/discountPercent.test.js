import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {buildLine, createDraft, createInvoice} from '../support/billing.js';
import {convertQuote, createAcceptedQuote} from '../support/quotes.js';
import {
  createRuleFromDraft,
  listRuns,
  runDailyJobOn,
  updateRule,
} from '../support/recurring.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';
import {readDocumentPdf} from '../support/timeBilling.js';

const TEN_PERCENT = {discountPercent: 10};
// Less than the ₹200 that the discount came to before.
const NEW_LINES = [buildLine({qty: 1, unitPrice: 150})];
const FOLLOWED = {discountPercent: '10', discount: '15.00'};

const createDiscountedRule = api =>
  createRuleFromDraft(api, TEN_PERCENT, {startDate: TODAY});

describeApi('a percentage discount', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  const editDraft = ({id}, changes) => admin.patch(`/documents/${id}`, changes);

  const draftFactories = {
    'a saved draft': () => createDraft(admin, TEN_PERCENT),
    'a duplicate': async () =>
      admin.post(
        `/documents/${(await createInvoice(admin, TEN_PERCENT)).id}/duplicate`,
      ),
    'a replacement': async () =>
      admin.post(
        `/invoices/${(await createInvoice(admin, TEN_PERCENT)).id}/revise`,
      ),
    'a converted proposal': async () =>
      convertQuote(
        admin,
        await createAcceptedQuote(admin, TEN_PERCENT),
        'invoice',
      ),
    'a recurring run': async () => {
      const rule = await createDiscountedRule(admin);
      await runDailyJobOn(server, admin, TODAY);
      return (await listRuns(admin, rule))[0];
    },
  };

  for (const [name, makeDraft] of Object.entries(draftFactories)) {
    it(`follows the lines of ${name}`, async () => {
      assertFields(
        await editDraft(await makeDraft(), {lines: NEW_LINES}),
        FOLLOWED,
      );
    });
  }

  it("follows the lines of a rule's template", async () => {
    const {template} = await updateRule(
      admin,
      await createDiscountedRule(admin),
      {template: {lines: NEW_LINES}},
    );

    assertFields(template, FOLLOWED);
  });

  it('overrides the outdated amount that a caller sends back with it', async () => {
    const draft = await createDraft(admin, TEN_PERCENT);

    assertFields(
      await editDraft(draft, {...TEN_PERCENT, discount: 200, lines: NEW_LINES}),
      FOLLOWED,
    );
  });

  it('stays when a caller sends only the amount that it gives', async () => {
    const draft = await createDraft(admin, TEN_PERCENT);

    assertFields(
      await editDraft(draft, {discount: 15, lines: NEW_LINES}),
      FOLLOWED,
    );
  });

  it('gives way to another amount', async () => {
    const draft = await createDraft(admin, TEN_PERCENT);

    assertFields(await editDraft(draft, {discount: 50}), {
      discountPercent: null,
      discount: '50.00',
    });
  });

  it('is printed', async () => {
    const {text} = await readDocumentPdf(
      admin,
      await createInvoice(admin, TEN_PERCENT),
    );

    assert.match(text, /Discount \(10%\)/);
  });

  it('is refused above 100', () =>
    assertFieldError(
      createDraft(admin, {discountPercent: 101}),
      'discountPercent',
    ));
});
