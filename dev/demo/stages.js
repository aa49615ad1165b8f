import {addDays} from '@kaambahi/domain/calendar';
import {buildLines} from './catalogues.js';

/** Sells the fixed-price project in three stages under a PO, and invoices the first. */
export async function seedStages({team: {admin}, projects, items}) {
  const {id: projectId, clientId, name, startDate} = projects.branding;
  const date = addDays(startDate, -5);
  const fields = {
    type: 'quote',
    clientId,
    projectId,
    date,
    title: name,
    lines: buildLines(items, {identity: 1, workshop: 2}),
    stages: [
      {name: 'On signing', percent: 30},
      {name: 'Logo approved', percent: 40},
      {name: 'Brand book delivered', percent: 30},
    ],
  };
  const {id} = await admin.callRoute('post /documents', fields, date);
  await admin.callRoute('post /quotes/:id/send', {id}, date);
  await admin.callRoute('post /quotes/:id/accept', {id}, startDate);
  await admin.callRoute(
    'patch /documents/:id',
    {id, poNumber: 'MH/PO/2041'},
    startDate,
  );
  const draft = await admin.callRoute('post /quotes/:id/convert', {
    quoteId: id,
    to: 'invoice',
    stageIndex: 0,
  });
  await admin.callRoute('post /invoices/:id/issue', {id: draft.id});
}
