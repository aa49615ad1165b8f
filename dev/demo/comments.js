import {addDays} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import {uploadFile} from './files.js';

// A comment is [daysAgo, author, body, attachedFileName?].
const TASK_THREADS = {
  checkout: [
    [
      1,
      'manager',
      'Lakshmi wants cash on delivery only for orders under ₹2,000. Can the flow explain that without an error?',
    ],
    [
      1,
      'member',
      'Yes. I will grey the option out and put the reason right under it.',
      'checkout.png',
    ],
    [
      0,
      'developer',
      'A UPI payment can stay pending for a few minutes, so we need a waiting screen too.',
    ],
  ],
  productPage: [
    [1, 'member', 'Ready for review. The pack sizes are now chips.'],
    [0, 'manager', 'Looks good. Please make the harvest date easier to spot.'],
  ],
  photos: [
    [0, 'admin', 'The shoot is booked for next week. Has the brief gone out?'],
  ],
  hosting: [
    [0, 'developer', 'They agreed to the Mumbai region at the same price.'],
  ],
};

const CLIENT_THREADS = {
  kaveri: [
    [9, 'manager', 'Lakshmi is at the farm in the mornings. Call after 3 pm.'],
    [1, 'member', 'They have new packaging from next month. Asked for photos.'],
  ],
  sahyadri: [
    [4, 'admin', 'Their accounts team pays on the 10th and the 25th only.'],
  ],
};

async function seedThreads({team, today}, parentType, parents, threads) {
  for (const [parentKey, comments] of Object.entries(threads)) {
    for (const [daysAgo, author, body, fileName] of comments) {
      const attachments = fileName
        ? [await uploadFile(team[author], fileName)]
        : [];
      await team[author].callRoute(
        'post /comments',
        {parentType, parentId: parents[parentKey].id, body, attachments},
        addDays(today, -daysAgo),
      );
    }
  }
}

export async function seedComments(demo) {
  const {team, tasks, clients, invoices} = demo;
  await seedThreads(demo, 'task', tasks, TASK_THREADS);
  await seedThreads(demo, 'client', clients, CLIENT_THREADS);
  await team.manager.callRoute('post /documents/:id/email', {
    documentId: _.findLast(invoices, {clientId: clients.kaveri.id}).id,
    to: clients.kaveri.email,
    message:
      'Dear Lakshmi,\nHere is another copy of our latest invoice, as you asked.',
  });
}
