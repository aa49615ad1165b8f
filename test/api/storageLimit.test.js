import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {PDF_BYTES, uploadAttachment} from '../support/media.js';
import {addAttachments, createProjectTeam} from '../support/messages.js';
import {describeApi} from '../support/suites.js';

const FILE_SIZE = 400_000;

const uploadLargePdf = api =>
  uploadAttachment(api, Buffer.concat([PDF_BYTES], FILE_SIZE));

describeApi('the storage limit', server => {
  let admin, task;

  beforeEach(async () => {
    server.parts.settings.storageLimitMb = 1;
    ({admin, task} = await createProjectTeam(server));
  });

  it('refuses the upload that would pass it, and names it', async () => {
    await uploadLargePdf(admin);
    await uploadLargePdf(admin);

    await assert.rejects(uploadLargePdf(admin), {
      status: 409,
      code: 'storage_limit_reached',
      detail: / 1 MB /,
    });
  });

  it('holds under simultaneous uploads', async () => {
    const results = await Promise.allSettled(
      _.times(8, () => uploadLargePdf(admin)),
    );

    assert.equal(_.filter(results, {status: 'fulfilled'}).length, 2);
  });

  it('is separate for each organisation', async () => {
    await uploadLargePdf(await createAdmin(server));

    assert.equal((await admin.get('/organisation/storage')).usedBytes, 0);
  });

  it('reports attachments apart from other files', async () => {
    await uploadLargePdf(admin);
    await addAttachments(admin, task, [await uploadLargePdf(admin)]);

    assert.deepEqual(await admin.get('/organisation/storage'), {
      limitBytes: 2 ** 20,
      usedBytes: 2 * FILE_SIZE,
      attachmentBytes: FILE_SIZE,
    });
  });

  it("frees the space of a deleted task's attachments", async () => {
    await addAttachments(admin, task, [await uploadLargePdf(admin)]);
    await admin.delete(`/tasks/${task.id}`);

    assert.equal((await admin.get('/organisation/storage')).usedBytes, 0);
  });
});
