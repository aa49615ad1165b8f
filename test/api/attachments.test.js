import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {unzipSync} from 'fflate';
import _ from 'lodash';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {
  getStatus,
  PDF_BYTES,
  PNG_BYTES,
  uploadAttachment,
} from '../support/media.js';
import {
  addAttachments,
  createProjectTeam,
  listComments,
} from '../support/messages.js';
import {START_TIME} from '../support/server.js';
import {describeApi} from '../support/suites.js';

describeApi("a comment's attachments", server => {
  let admin, assignee, task, photo, brief;

  beforeEach(async () => {
    ({admin, assignee, task} = await createProjectTeam(server));
    photo = await uploadAttachment(assignee, PNG_BYTES, 'Shopfront.png');
    brief = await uploadAttachment(assignee, PDF_BYTES, 'Brief.pdf');
  });

  const updateComment = ({id}, changes) =>
    assignee.patch(`/comments/${id}`, changes);

  it('are listed in the order given, without any text', async () => {
    await addAttachments(assignee, task, [brief, photo]);

    const [comment] = await listComments(admin);
    assertFields(comment, {body: '', attachments: [brief, photo]});
  });

  it('take their details from the upload, not from the request', async () => {
    const {attachments} = await addAttachments(assignee, task, [
      {url: brief.url, name: 'run.exe', size: 1},
    ]);

    assert.deepEqual(attachments, [brief]);
  });

  it('are at most 10', () =>
    assertFieldError(
      addAttachments(assignee, task, _.times(11, _.constant(brief))),
      'attachments',
    ));

  it('belong to one comment, also when two take them at once', async () => {
    const results = await Promise.allSettled(
      _.times(4, () => addAttachments(assignee, task, [brief])),
    );

    assert.deepEqual(_.countBy(results, 'reason.code'), {
      undefined: 1,
      unknown_attachment: 3,
    });
  });

  it('stay through an edit of the text', async () => {
    const comment = await addAttachments(assignee, task, [brief]);

    assertFields(await updateComment(comment, {body: 'Signed'}), {
      attachments: [brief],
    });
  });

  it('can be added by an edit', async () => {
    const comment = await addAttachments(assignee, task, [brief]);

    assertFields(await updateComment(comment, {attachments: [brief, photo]}), {
      attachments: [brief, photo],
      editedAt: START_TIME,
    });
  });

  it('are deleted when an edit drops them', async () => {
    const comment = await addAttachments(assignee, task, [brief, photo]);
    await updateComment(comment, {attachments: [photo]});

    assert.equal(await getStatus(assignee, brief.url), 404);
  });

  it('cannot all be dropped from a comment without text', async () => {
    const comment = await addAttachments(assignee, task, [brief]);

    await assertFieldError(updateComment(comment, {attachments: []}), 'body');
  });

  it('are exported under their comment, without unused uploads', async () => {
    const {id} = await addAttachments(assignee, task, [brief]);

    const archive = unzipSync(await admin.get('/export/attachments'));
    assert.deepEqual(Object.entries(archive), [
      [`comments/${id}/1-Brief.pdf`, new Uint8Array(PDF_BYTES)],
    ]);
  });
});
