import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {buildUpload} from '../support/apiClient.js';
import {requestDeletion, runErasure} from '../support/deletion.js';
import {describeApi} from '../support/suites.js';
import {
  createBillableProject,
  readDocumentPdf,
} from '../support/timeBilling.js';

const EXPECTED_ROWS =
  /4 Jan 2027 Meera Nair Audit 20 min 5 Jan 2027 Meera Nair Build 1 h 00 min 6 Jan 2027 Vikram Shetty Build 30 min Total 1 h 50 min/;

describeApi("an invoice's timesheet page", server => {
  let team, admin;

  const readPage = async document =>
    (await readDocumentPdf(admin, document)).pages[1];
  const eraseMember = async () =>
    runErasure(server, await requestDeletion(admin, team.member));

  beforeEach(async () => {
    team = await createBillableProject(server);
    ({admin} = team);
  });

  it('is left out unless it is asked for', async () => {
    assert.equal(await readPage(await team.issueTime()), undefined);
  });

  it('lists each day, person and task, without notes', async () => {
    assert.match(
      await readPage(await team.issueTime({timesheet: true})),
      EXPECTED_ROWS,
    );
  });

  it('totals each person', async () => {
    assert.match(
      await readPage(await team.issueTime({timesheet: true})),
      /Total by person Time Meera Nair 1 h 20 min Vikram Shetty 30 min/,
    );
  });

  it('loses the rows of a line that is removed from the draft', async () => {
    const draft = await team.billTime({timesheet: true});
    await admin.patch(`/documents/${draft.id}`, {lines: [draft.lines[0]]});

    assert.match(await readPage(draft), /Audit 20 min Total 20 min/);
  });

  it('does not follow a renamed task or member', async () => {
    const invoice = await team.issueTime({timesheet: true});
    await admin.patch(`/tasks/${team.audit.id}`, {title: 'Review'});
    await admin.patch(`/members/${team.memberId}`, {name: 'Meera Iyer'});

    assert.match(await readPage(invoice), EXPECTED_ROWS);
  });

  it("outlives a cancelled invoice's deleted entry", async () => {
    const {id} = await team.issueTime({timesheet: true});
    const expected = await admin.get(`/documents/${id}/timesheet`);
    await admin.post(`/invoices/${id}/cancel`);
    await team.reopenWeek();
    await team.member.delete(`/time-entries/${team.auditEntry.id}`);

    assert.deepEqual(await admin.get(`/documents/${id}/timesheet`), expected);
  });

  it('moves to the draft that Cancel and edit makes', async () => {
    const {id} = await team.issueTime({timesheet: true});

    assert.match(
      await readPage(await admin.post(`/invoices/${id}/revise`)),
      EXPECTED_ROWS,
    );
  });

  it("keeps an erased member's hours without their name", async () => {
    const invoice = await team.issueTime({timesheet: true});
    await eraseMember();

    assert.match(
      await readPage(invoice),
      /Former member Audit 20 min 5 Jan 2027 Former member Build 1 h 00 min 6 Jan 2027 Vikram Shetty/,
    );
    assert.doesNotMatch(
      JSON.stringify(await admin.get(`/documents/${invoice.id}`)),
      /Meera/,
    );
  });

  it("drops the uploaded PDF that shows an erased member's name", async () => {
    const path = `/documents/${(await team.issueTime({timesheet: true})).id}`;
    const {url} = await admin.post(
      '/media',
      buildUpload(await admin.get(`${path}/pdf`), 'invoice.pdf'),
    );
    await admin.patch(path, {pdfUrl: url});
    await eraseMember();

    assert.equal((await admin.get(path)).pdfUrl, null);
  });
});

describeApi('lines that are split by rate', server => {
  let team, draft;

  const listWorkerRows = ({lines}) =>
    lines.map(({description}) => description.split('\n')[2]);

  beforeEach(async () => {
    team = await createBillableProject(server);
    await team.admin.patch(`/projects/${team.project.id}`, {
      memberRates: {[team.memberId]: 900},
    });
    draft = await team.billTime();
  });

  it('say whose hours they are', () => {
    assert.deepEqual(listWorkerRows(draft), [
      undefined,
      'Hours of Vikram Shetty',
      'Hours of Meera Nair',
    ]);
  });

  it("lose an erased member's name in a draft", async () => {
    await runErasure(server, await requestDeletion(team.admin, team.member));

    assert.deepEqual(
      listWorkerRows(await team.admin.get(`/documents/${draft.id}`)),
      [undefined, 'Hours of Vikram Shetty', 'Hours of Former member'],
    );
  });
});
