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
  /4 Jan 2027 Meera Nair Audit 0:20 5 Jan 2027 Meera Nair Build 1:00 6 Jan 2027 Vikram Shetty Build 0:30 Total 1:50/;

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

  it('loses the rows of a line that is removed from the draft', async () => {
    const draft = await team.billTime({timesheet: true});
    await admin.patch(`/documents/${draft.id}`, {lines: [draft.lines[0]]});

    assert.match(await readPage(draft), /Audit 0:20 Total 0:20/);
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
      /Former member Audit 0:20 5 Jan 2027 Former member Build 1:00 6 Jan 2027 Vikram Shetty/,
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
