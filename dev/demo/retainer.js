import {getMonthRange} from '@kaambahi/domain/calendar';

/** Invoices this month's fee of the retainer, and repeats it from next month. */
export async function seedRetainerFee({team: {manager}, projects, today}) {
  const {id} = await manager.callRoute('post /documents', {
    type: 'invoice',
    clientId: projects.social.clientId,
    projectId: projects.social.id,
    date: today,
    lines: [
      {
        description: 'Social media retainer, with 10 hours included',
        hsnSac: '998361',
        qty: 1,
        unit: 'month',
        unitPrice: 30000,
        gstRate: 18,
      },
    ],
  });
  await manager.callRoute('post /invoices/:id/issue', {id});
  await manager.callRoute('post /recurring-rules', {
    templateDocId: id,
    frequency: 'monthly',
    autoIssue: true,
    startDate: getMonthRange(today, 1).from,
  });
}
