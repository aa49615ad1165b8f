import {addDays} from '@kaambahi/domain/calendar';
import _ from 'lodash';

export async function seedCreditNotes({
  team: {manager},
  clients,
  invoices,
  today,
}) {
  function creditFirstLine({client, daysAgo, qty, reason}) {
    const {id, lines} = _.findLast(invoices, {
      clientId: client.id,
      status: 'paid',
    });
    const date = addDays(today, -daysAgo);
    return manager.callRoute(
      'post /invoices/:id/credit-notes',
      {invoiceId: id, date, reason, lines: [{...lines[0], qty}]},
      date,
    );
  }

  const {id, total, date} = await creditFirstLine({
    client: clients.marina,
    daysAgo: 20,
    qty: 4,
    reason: 'Four hours were billed twice',
  });
  await manager.callRoute(
    'post /credit-notes/:id/refund',
    {
      creditNoteId: id,
      amount: total,
      date,
      method: 'bank',
      reference: 'NEFT804598211',
    },
    date,
  );
  await creditFirstLine({
    client: clients.kaveri,
    daysAgo: 1,
    qty: 2.5,
    reason: 'Rework on the label artwork is not chargeable',
  });
}
