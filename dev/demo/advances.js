import {addDays} from '@kaambahi/domain/calendar';
import {buildLines} from './catalogues.js';
import {completeGstin} from './gstin.js';

/** A new client has paid an advance with TDS, and the first invoice has used part of it. */
export async function seedAdvances({team: {manager}, items, today}) {
  const {id: clientId} = await manager.callRoute('post /clients', {
    name: 'Udupi Tile Works',
    contactName: 'Sudha Kamath',
    email: 'accounts@udupitiles.example',
    gstin: completeGstin('29AABFU7310K1Z'),
    stateCode: '29',
    billingAddress: '14, Car Street\nUdupi 576101',
    tdsRate: 10,
  });
  const receivedDate = addDays(today, -33);
  const receipt = await manager.callRoute(
    'post /receipts',
    {
      clientId,
      date: receivedDate,
      method: 'bank',
      reference: 'CNRBN52603417726',
      amount: 108000,
      onAccount: {
        kind: 'advance',
        tds: 10000,
        description: 'Catalogue website',
      },
    },
    receivedDate,
  );

  const {id, total} = await manager.callRoute('post /documents', {
    type: 'invoice',
    clientId,
    date: today,
    lines: buildLines(items, {design: 16}),
  });
  await manager.callRoute('post /invoices/:id/issue', {id});
  await manager.callRoute('post /receipts/:id/apply', {
    receiptId: receipt.id,
    invoiceId: id,
    amount: total,
  });
}
