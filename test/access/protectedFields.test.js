import assert from 'node:assert/strict';
import {before, it} from 'node:test';
import _ from 'lodash';
import {assertFields} from '../support/apiClient.js';
import {describeApi} from '../support/suites.js';
import {createCompany} from './support/company.js';
import {CANARIES} from './support/canaryValues.js';
import {sendSample} from './support/requests.js';
import {getAllowedCaller, WRITE_ROUTES} from './support/routes.js';

const FORGED_ID = '11111111-2222-4333-8444-555555555555';

const assignValue = (value, names) =>
  _.zipObject(
    names,
    names.map(() => value),
  );

/** No request may set these. */
const SERVER_FIELDS = {
  ...assignValue(FORGED_ID, [
    'orgId',
    'userId',
    'authorId',
    'approverId',
    'requesterId',
    'mailId',
    'weekId',
    'recurringId',
    'sourceQuoteId',
    'originalInvoiceId',
    'receiptId',
    'gatewayLinkId',
  ]),
  ...assignValue('42.42', [
    'subtotal',
    'cgst',
    'sgst',
    'igst',
    'roundOff',
    'total',
    'amountPaid',
    'amountTds',
    'amountAdjusted',
    'balance',
    'balanceDue',
    'creditOwed',
  ]),
  ...assignValue('2020-02-02T02:02:02.000Z', [
    'createdAt',
    'editedAt',
    'voidedAt',
    'eraseAfter',
  ]),
  ...assignValue(true, ['billed', 'autoStopped', 'isImported']),
  number: 'INV/26-27/4242',
  nextRunDate: '2020-02-02',
  loggedMinutes: 4242,
};

/** Fields that one route may set, and another may not. */
const FIELDS_BY_ROUTE = [
  [
    / \/(documents|invoices|quotes)/,
    {status: 'paid', seller: {name: 'Forged'}},
  ],
  [/PATCH \/documents/, {type: 'quote'}],
  [/POST \/payments/, {clientId: FORGED_ID}],
  [/ \/comments(\/:id)?$/, {kind: 'email_logged'}],
  [/PATCH \/comments/, {parentId: FORGED_ID}],
  [/PATCH \/tasks/, {projectId: FORGED_ID}],
  [/PATCH \/members/, {email: 'forged@firm.example'}],
  [/ \/(time-entries|timesheet-weeks)/, {memberId: FORGED_ID}],
  [/\/(submit|reject|reopen)$/, {status: 'approved'}],
  [/ \/deletion-requests/, {status: 'done'}],
];

const getForgedFields = ({name, getCreated}) =>
  Object.assign(
    {},
    SERVER_FIELDS,
    name.includes(':id') && !getCreated && {id: FORGED_ID},
    ...FIELDS_BY_ROUTE.filter(([pattern]) => pattern.test(name)).map(_.last),
  );

describeApi('protected fields', server => {
  let company;

  before(async () => {
    company = await createCompany(server);
  });

  for (const route of _.reject(WRITE_ROUTES, 'bodyFormat')) {
    it(`${route.name} ignores those that it accepts`, async () => {
      // The others are refused as unknown.
      const forgedFields = _.pick(
        getForgedFields(route),
        _.keys(route.fields.echoed),
      );
      const sample = await route.createSample(company);

      const {ok, status, body} = await sendSample(
        server,
        route,
        getAllowedCaller(company, route),
        {
          ...sample,
          body: {...sample.body, ...forgedFields},
        },
      );

      assert.ok(ok, `status=${status}`);
      assert.deepEqual(
        _.pickBy(forgedFields, (value, name) => _.isEqual(body?.[name], value)),
        {},
      );
    });
  }

  it('lets a member change nothing of their profile but the name', async () => {
    const {admin, projectMember} = company;

    await projectMember.patch('/profile', {
      id: admin.member.id,
      name: 'Ishaan K',
      email: 'forged@firm.example',
      role: 'admin',
      hourlyCost: 1,
    });

    assertFields(await admin.get(`/members/${projectMember.member.id}`), {
      name: 'Ishaan K',
      email: projectMember.email,
      role: 'member',
      hourlyCost: CANARIES.hourlyCost,
    });
  });
});
