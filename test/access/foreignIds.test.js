import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {before, it} from 'node:test';
import _ from 'lodash';
import {createExpense} from '../support/expenses.js';
import {PDF_BYTES, PNG_BYTES, uploadFile} from '../support/media.js';
import {convertQuote, createAcceptedQuote} from '../support/quotes.js';
import {createRule} from '../support/recurring.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';
import {logApprovedTime} from '../support/timeBilling.js';
import {createReceipt, createRefund} from './policy/payments.js';
import {createCompany} from './support/company.js';
import {sendSample} from './support/requests.js';
import {listFieldPaths, POLICY_ROUTES} from './support/routes.js';

const REFERENCE_FIELD = /((?<!upi|corporate)Id|Ids|Url|[mM]emberRates)$/;
// Only a draft's lines can bill time or an expense. Elsewhere the field is dropped.
const DROPPED_REFERENCE =
  /(credit-notes|recurring-rules).*(timeLineId|expenseId)$/;

/** Maps each reference field to a real record of `company`, which a filter by that field finds there. */
async function createReferences(company) {
  const {admin, projectMember, client, project, task, entry, invoice} = company;
  const memberId = projectMember.member.id;
  const {id: refundId, creditNoteId} = await createRefund(admin);
  const {id: receiptId} = await createReceipt(admin);
  const quote = await createAcceptedQuote(admin);
  await convertQuote(admin, quote, 'invoice');
  await logApprovedTime(company, projectMember, [
    {date: company.takeUnusedDate()},
  ]);
  const {lines} = await admin.post(`/projects/${project.id}/invoice`);
  return {
    memberId,
    memberIds: [memberId],
    memberRates: {[memberId]: 100},
    assigneeId: memberId,
    clientId: client.id,
    projectId: project.id,
    templateProjectId: project.id,
    taskId: task.id,
    parentId: task.id,
    weekId: entry.weekId,
    itemId: company.item.id,
    invoiceId: invoice.id,
    invoiceIds: [invoice.id],
    documentId: invoice.id,
    templateDocId: invoice.id,
    paymentId: company.payment.id,
    creditNoteId,
    originalInvoiceId: (await admin.get(`/documents/${creditNoteId}`))
      .originalInvoiceId,
    sourceQuoteId: quote.id,
    timeLineId: lines[0].timeLineId,
    expenseId: (await createExpense(projectMember, project)).id,
    receiptId,
    receiptIds: [receiptId],
    replacesId: receiptId,
    refundId,
    recurringId: (
      await createRule(admin, {templateDocId: invoice.id, startDate: TODAY})
    ).id,
    logoUrl: await uploadFile(admin, PNG_BYTES),
    signatureUrl: await uploadFile(admin, PNG_BYTES),
    pdfUrl: await uploadFile(admin, PDF_BYTES),
  };
}

const listReferencePaths = route =>
  ['query', 'body']
    .flatMap(part => listFieldPaths(route[part]).map(path => `${part}.${path}`))
    .filter(
      path =>
        REFERENCE_FIELD.test(path) &&
        // Removing someone who is not on the project changes nothing.
        path !== 'body.removeMemberIds' &&
        !DROPPED_REFERENCE.test(`${route.name} ${path}`),
    );

describeApi("another organisation's ids", server => {
  let company;
  let otherCompany;
  let references;

  before(async () => {
    company = await createCompany(server);
    otherCompany = await createCompany(server);
    references = await createReferences(otherCompany);
  });

  async function sendWithValue(route, path, value) {
    const sample = _.set(
      _.cloneDeep(await route.createSample(company)),
      path,
      value,
    );
    return sendSample(
      server,
      route,
      company[_.last(route.allowedCallers)],
      sample,
    );
  }

  for (const route of POLICY_ROUTES) {
    for (const path of listReferencePaths(route)) {
      it(`${route.name} refuses or finds nothing for one in ${path}`, async () => {
        const reference = references[_.last(path.split('.'))];
        assert.ok(reference, `createReferences has no value for ${path}`);

        const {status, body} = await sendWithValue(route, path, reference);

        if (route.method === 'get' && status === 200) {
          assert.deepEqual(body.items ?? body.invoices, []);
        } else {
          assert.ok([404, 409, 422].includes(status), `status=${status}`);
        }
      });
    }
  }

  for (const route of POLICY_ROUTES.filter(({body}) =>
    listFieldPaths(body).includes('id'),
  )) {
    it(`${route.name} can neither overwrite nor read a record by reusing its id`, async () => {
      const id = randomUUID();
      const sample = await route.createSample(otherCompany);
      const owner =
        (await route.createCaller?.(otherCompany)) ?? otherCompany.admin;
      await sendSample(server, route, owner, {
        ...sample,
        body: {...sample.body, id},
      });

      const {status, body} = await sendWithValue(route, 'body.id', id);

      assert.deepEqual([status, body.params], [409, {}]);
    });
  }
});
