import {it} from 'node:test';
import {commentActions} from '~redux/slices/commentsSlice';
import {assertFields} from '../support/apiClient.js';
import {createTask} from '../support/work.js';
import {describeOffline} from './support/offlineSuite.js';

const WRITTEN_AT = '2027-01-05T04:00:00.000Z';

describeOffline('an offline comment', fixture => {
  it('is dated when it was written', async test => {
    const {admin, device, project} = fixture;
    const task = await createTask(admin, {projectId: project.id});
    test.mock.timers.enable({apis: ['Date'], now: new Date(WRITTEN_AT)});
    const {id} = await device.dispatch(
      commentActions.createComment({
        parentType: 'task',
        parentId: task.id,
        body: 'Started',
      }),
    );
    test.mock.timers.reset();

    await device.sendQueue();

    assertFields(await admin.get(`/comments/${id}`), {createdAt: WRITTEN_AT});
  });
});
