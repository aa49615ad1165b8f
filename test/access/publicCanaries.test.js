import assert from 'node:assert/strict';
import {before, it, test} from 'node:test';
import _ from 'lodash';
import {ROUTES} from '../../server/routes/index.js';
import {mailPackLink} from '../support/accounting.js';
import {
  buildLine,
  createClient,
  createDraft,
  createInvoice,
  recordPayment,
} from '../support/billing.js';
import {
  ACCEPTANCE,
  createAccountLink,
  createQuestion,
  createQuoteLink,
  getToken,
  QUESTION,
  submitTransfer,
  TRANSFER,
} from '../support/clientPages.js';
import {PNG_BYTES, uploadFile} from '../support/media.js';
import {createLink} from '../support/paymentLinks.js';
import {createSentQuote} from '../support/quotes.js';
import {describeApi} from '../support/suites.js';
import {YEAR} from './policy/samples.js';
import {
  CANARIES,
  extractText,
  findCanaryValues,
} from './support/canaryValues.js';
import {createCompany} from './support/company.js';
import {sendSample} from './support/requests.js';
import {getRouteName} from './support/routes.js';

const INTERNAL_VALUES = {
  ..._.pick(CANARIES, [
    'hourlyCost',
    'projectRate',
    'memberRate',
    'itemPrice',
    'loggedEmail',
    'timeNote',
    'clientNote',
    'taskComment',
  ]),
  draftLine: 'Rush fee, not agreed yet',
  draftPrice: '91827.00',
  writeOffReason: 'Not worth a lawyer',
  voidReason: 'Their cheques always bounce',
  typedReference: 'Paid after five calls',
  otherClientName: 'Coromandel Spices',
  otherClientPrice: '64738.00',
  otherClientQuestion: 'Is the pepper campaign included?',
};

// The client's own, but not for the link of a single document.
const ACCOUNT_VALUES = {
  secondInvoicePrice: '55463.00',
  transferAmount: '100317.00',
  question: 'Can we pay in two parts?',
};

// The accountant sees every client's billing, but no cost, rate, note or reason.
const PACK_HIDDEN_VALUES = _.omit(INTERNAL_VALUES, [
  'typedReference',
  'otherClientName',
  'otherClientPrice',
]);

const FORM_VALUES = {
  ...QUESTION,
  ...ACCEPTANCE,
  ...TRANSFER,
  amount: '1',
  tds: '',
};

const [LINK_ROUTES, OTHER_PUBLIC_ROUTES] = _.partition(
  _.filter(ROUTES, {roles: 'public'}),
  ({path}) => path.startsWith('/pay/'),
);

test('a public route outside /pay/ takes no token or id in its path', () => {
  assert.deepEqual(
    _.map(OTHER_PUBLIC_ROUTES, 'path').filter(path => path.includes(':')),
    ['/page-assets/:name', '/page-assets/brands/:color'],
  );
});

const buildFields = (client, unitPrice, description = 'Work') => ({
  clientId: client.id,
  lines: [buildLine({qty: 1, gstRate: 0, unitPrice, description})],
});

async function seedLedger({admin, invoice}) {
  const {typedReference, voidReason, writeOffReason} = INTERNAL_VALUES;
  await recordPayment(admin, invoice, {amount: 10, reference: typedReference});
  const {id} = await recordPayment(admin, invoice, {amount: 20});
  await admin.post(`/payments/${id}/void`, {reason: voidReason});
  await admin.post(`/invoices/${invoice.id}/write-off`, {
    amount: 30,
    reason: writeOffReason,
  });
}

/** Returns the ids of documents that the company's client may and may not open. */
async function seedDocuments({admin, foreignAdmin, client, invoice}) {
  const {
    draftLine,
    draftPrice,
    otherClientName,
    otherClientPrice,
    otherClientQuestion,
  } = INTERNAL_VALUES;
  const createOtherInvoice = async api =>
    createInvoice(
      api,
      buildFields(
        await createClient(api, {name: otherClientName}),
        otherClientPrice,
      ),
    );
  const draft = await createDraft(
    admin,
    buildFields(client, draftPrice, draftLine),
  );
  const otherInvoice = await createOtherInvoice(admin);
  await createQuestion(admin, otherInvoice, {body: otherClientQuestion});

  const secondInvoice = await createInvoice(
    admin,
    buildFields(client, ACCOUNT_VALUES.secondInvoicePrice),
  );
  await createQuestion(admin, invoice, {body: ACCOUNT_VALUES.question});
  await submitTransfer(
    await createAccountLink(admin, client),
    [invoice, secondInvoice],
    {
      amount: ACCOUNT_VALUES.transferAmount,
      reference: 'UTR7007',
    },
  );
  return _.map(
    [invoice, draft, otherInvoice, await createOtherInvoice(foreignAdmin)],
    'id',
  );
}

describeApi('canary values behind a link', server => {
  let company;
  let documentIds;

  before(async () => {
    company = await createCompany(server);
    const {admin} = company;
    await admin.patch('/organisation', {
      logoUrl: await uploadFile(admin, PNG_BYTES),
    });
    await seedLedger(company);
    documentIds = await seedDocuments(company);
  });

  /** Returns a token of each kind. The account's is new, so that no rate limit hides a page. */
  async function createTokens() {
    const {admin, client, invoice} = company;
    await admin.delete(`/clients/${client.id}/account-link`);
    const quote = await createSentQuote(admin, {clientId: client.id});
    const {id} = await mailPackLink(admin, {month: '2027-01'});
    return {
      pack: (await server.parts.store.packLinks.find(admin.member.orgId, id))
        .token,
      invoice: getToken(await createLink(admin, invoice)),
      account: getToken(await createAccountLink(admin, client)),
      proposal: getToken(await createQuoteLink(admin, quote)),
    };
  }

  const sendRequest = (route, token, id) =>
    sendSample(server, route, company.nobody, {
      params: {token, invoiceId: id, documentId: id},
      query: YEAR,
      body:
        route.body &&
        _.pick({...FORM_VALUES, invoiceIds: id}, Object.keys(route.body.shape)),
    });

  it('finds the client’s own values on the account pages', async () => {
    const {account} = await createTokens();
    const texts = [];
    for (const route of _.filter(LINK_ROUTES, {method: 'get'})) {
      texts.push(
        await extractText(
          await sendRequest(route, account, company.invoice.id),
        ),
      );
    }

    assert.deepEqual(
      findCanaryValues(texts.join(), ACCOUNT_VALUES),
      Object.keys(ACCOUNT_VALUES),
    );
  });

  for (const route of LINK_ROUTES) {
    const kind = route.path.match(/account|pack|proposal/)?.[0] ?? 'invoice';
    const hiddenValues =
      kind === 'pack'
        ? PACK_HIDDEN_VALUES
        : {...INTERNAL_VALUES, ...(kind !== 'account' && ACCOUNT_VALUES)};
    const takesId = /Id\b|transfer$/.test(route.path);

    it(`${getRouteName(route)} shows none of them`, async () => {
      const tokens = await createTokens();
      const responses = [];
      for (const id of takesId ? documentIds : [company.invoice.id]) {
        responses.push(await sendRequest(route, tokens[kind], id));
      }

      const texts = await Promise.all(responses.map(extractText));
      assert.deepEqual(
        [responses[0].status, findCanaryValues(texts.join(), hiddenValues)],
        [200, []],
      );
    });

    it(`${getRouteName(route)} refuses the tokens of other links`, async () => {
      for (const token of Object.values(_.omit(await createTokens(), kind))) {
        assert.equal(
          (await sendRequest(route, token, company.invoice.id)).status,
          404,
        );
      }
    });
  }
});
