import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {assertFields} from '../support/apiClient.js';
import {buildLine, createDraft} from '../support/billing.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';
import {createBillableProject} from '../support/timeBilling.js';

const listLinkFields = ({lines}) =>
  lines.map(line => _.pick(line, ['timeLineId', 'minutes', 'inTimesheet']));

describeApi('a draft with billed time', server => {
  let team, manager, draft, auditLine, buildTaskLine;

  const patchDraft = changes =>
    manager.patch(`/documents/${draft.id}`, changes);

  beforeEach(async () => {
    team = await createBillableProject(server);
    ({manager} = team);
    draft = await team.billTime({timesheet: true});
    [auditLine, buildTaskLine] = draft.lines;
  });

  it('keeps its hours when lines are reworded, repriced and moved', async () => {
    const {lines} = await patchDraft({
      lines: [
        buildLine(),
        buildTaskLine,
        {...auditLine, description: 'Review', unitPrice: 3000},
      ],
    });

    assertFields(lines[2], {
      timeLineId: auditLine.timeLineId,
      minutes: 20,
      taxable: '1000.00',
    });
    assert.equal(await team.readUnbilledMinutes(), 0);
  });

  it('keeps its lines through a change to another field', async () => {
    assert.deepEqual((await patchDraft({terms: 'Net 7'})).lines, draft.lines);
  });

  it('restores the minutes of a line that is sent without them', async () => {
    const {lines} = await patchDraft({lines: [_.omit(auditLine, 'minutes')]});

    assert.deepEqual(lines, [auditLine]);
  });

  it('releases the hours of a removed line', async () => {
    await patchDraft({lines: [buildTaskLine]});

    assert.equal(await team.readUnbilledMinutes(), 20);
  });

  it('releases all its hours when it is deleted', async () => {
    await manager.delete(`/documents/${draft.id}`);

    assert.equal((await team.billTime()).subtotal, '2750.00');
  });

  for (const change of [{minutes: 21}, {minutes: null}, {qty: '2'}]) {
    it(`refuses a line with ${JSON.stringify(change)}`, () =>
      assert.rejects(patchDraft({lines: [{...auditLine, ...change}]}), {
        code: 'time_line_changed',
      }));
  }

  it('refuses the same line twice', () =>
    assert.rejects(patchDraft({lines: [auditLine, auditLine]}), {
      code: 'time_line_unknown',
    }));

  it('refuses a line that it has released', async () => {
    await patchDraft({lines: [buildTaskLine]});

    await assert.rejects(patchDraft({lines: draft.lines}), {
      code: 'time_line_unknown',
    });
  });

  it('refuses minutes on a typed line', () =>
    assert.rejects(patchDraft({lines: [buildLine({minutes: 120})]}), {
      code: 'time_line_unknown',
    }));

  it('refuses to leave its project', () =>
    assert.rejects(patchDraft({projectId: null}), {
      code: 'time_line_project_changed',
    }));

  it('lends no line to a new document', () =>
    assert.rejects(createDraft(manager, {lines: [auditLine]}), {
      code: 'time_line_unknown',
    }));

  it('lends no line to another draft', async () => {
    const {id} = await createDraft(manager);

    await assert.rejects(
      manager.patch(`/documents/${id}`, {lines: [auditLine]}),
      {code: 'time_line_unknown'},
    );
  });

  it('is duplicated as plain lines of the same amounts', async () => {
    const copy = await manager.post(`/documents/${draft.id}/duplicate`);

    assert.deepEqual(listLinkFields(copy), [{}, {}]);
    assert.deepEqual(_.map(copy.lines, 'taxable'), ['500.00', '2250.00']);
  });

  it('gives a recurring template plain lines of the same amounts', async () => {
    const {template} = await manager.post('/recurring-rules', {
      templateDocId: draft.id,
      frequency: 'monthly',
      startDate: '2027-02-07',
      autoIssue: false,
    });

    assert.deepEqual(listLinkFields(template), [{}, {}]);
    assertFields(template.lines[0], {qty: '1', unitPrice: '500.00'});
  });

  it('is credited to the paisa by a note that repeats its line', async () => {
    await manager.post(`/invoices/${draft.id}/issue`);
    const note = await manager.post(`/invoices/${draft.id}/credit-notes`, {
      date: TODAY,
      reason: 'Goodwill',
      lines: [auditLine],
    });

    assert.equal(note.subtotal, '500.00');
  });
});
