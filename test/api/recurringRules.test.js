import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {addMember, createAdmin} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {buildLine, createDraft} from '../support/billing.js';
import {createQuoteDraft} from '../support/quotes.js';
import {createRule} from '../support/recurring.js';
import {describeApi} from '../support/suites.js';

describeApi('recurring rules', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  it('schedules the first run on the start date', async () => {
    assertFields(await createRule(admin), {
      active: true,
      nextRunDate: '2027-01-31',
      clientName: 'Kaveri Organics',
    });
  });

  it("keeps the invoice's day when the start is one period after it", async () => {
    const {id} = await createDraft(admin, {date: '2027-01-31'});

    assertFields(
      await createRule(admin, {templateDocId: id, startDate: '2027-02-28'}),
      {anchorDay: 31},
    );
  });

  it('keeps the template out of the documents', async () => {
    const {templateDocId} = await createRule(admin);

    const {items} = await admin.get('/documents');

    assert.deepEqual(_.map(items, 'id'), [templateDocId]);
  });

  for (const [field, value] of [
    ['frequency', 'daily'],
    ['startDate', '2027-02-30'],
    ['endDate', '2027-01-30'],
    ['remainingCount', 0],
    ['anchorDay', 15],
  ]) {
    it(`refuses ${field}=${value}`, () =>
      assertFieldError(createRule(admin, {[field]: value}), field));
  }

  it('refuses a quote as the template', async () => {
    const {id} = await createQuoteDraft(admin);

    await assertFieldError(
      createRule(admin, {templateDocId: id}),
      'templateDocId',
    );
  });

  it("refuses another organisation's invoice as the template", async () => {
    const {id} = await createDraft(await createAdmin(server));

    await assertFieldError(
      createRule(admin, {templateDocId: id}),
      'templateDocId',
    );
  });

  it('refuses a template discount above its lines', async () => {
    const {id} = await createRule(admin);

    await assertFieldError(
      admin.patch(`/recurring-rules/${id}`, {template: {discount: 2001}}),
      'discount',
    );
  });

  it('refuses a template above the limit of a document', async () => {
    const {id} = await createRule(admin);
    const lines = [buildLine({unitPrice: '9000000000'})];

    await assert.rejects(
      admin.patch(`/recurring-rules/${id}`, {template: {lines}}),
      {code: 'document_too_large'},
    );
  });

  it('changes only the fields that an edit sends', async () => {
    const rule = await createRule(admin, {remainingCount: 3, autoIssue: true});

    const edited = await admin.patch(`/recurring-rules/${rule.id}`, {
      endDate: '2027-12-31',
    });

    assert.deepEqual(edited, {...rule, version: 2, endDate: '2027-12-31'});
  });

  it('refuses to resume an ended rule', async () => {
    const {id} = await createRule(admin);
    await admin.post(`/recurring-rules/${id}/end`);

    await assert.rejects(
      admin.patch(`/recurring-rules/${id}`, {active: true}),
      {status: 409, code: 'recurring_rule_ended'},
    );
  });

  it('counts rules by status', async () => {
    await createRule(admin, {active: false});
    await admin.post(`/recurring-rules/${(await createRule(admin)).id}/end`);

    assert.deepEqual(await admin.get('/recurring-rules/counts'), {
      all: 2,
      active: 0,
      paused: 1,
      ended: 1,
    });
  });

  it('pages through the rules of one status', async () => {
    const oldest = await createRule(admin);
    await createRule(admin, {active: false});
    await createRule(admin);

    const {next} = await admin.get('/recurring-rules?status=active&limit=1');
    const page = await admin.get(
      `/recurring-rules?status=active&after=${next}`,
    );

    assert.deepEqual(page, {items: [oldest], next: null});
  });

  it('hides rules from members', async () => {
    const member = await addMember(server, admin, 'member');

    await assert.rejects(member.get('/recurring-rules'), {status: 403});
  });

  it("hides another organisation's rule", async () => {
    const {id} = await createRule(await createAdmin(server));

    await assert.rejects(admin.post(`/recurring-rules/${id}/end`), {
      status: 404,
    });
  });
});
