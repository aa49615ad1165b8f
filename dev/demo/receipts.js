import {addDays} from '@kaambahi/domain/calendar';
import {proposeFullPayment} from '@kaambahi/domain/ledger/tds';
import {calculatePercentage} from '@kaambahi/domain/money';
import _ from 'lodash';

const TDS_RATE = '10';
const PAID_PERCENT = 50;

/** One client deducts TDS, and has paid half of each open invoice in one transfer. */
export async function seedReceipts({
  team: {manager},
  clients,
  invoices,
  today,
}) {
  const {id} = clients.northstar;
  await manager.callRoute('patch /clients/:id', {id, tdsRate: TDS_RATE});
  const {items} = await manager.callRoute('get /clients/:id/open-invoices', {
    id,
  });
  const date = addDays(today, -9);
  const allocations = items.map(invoice => ({
    invoiceId: invoice.id,
    ..._.mapValues(proposeFullPayment(invoice, TDS_RATE), amount =>
      calculatePercentage(amount, PAID_PERCENT),
    ),
  }));
  await manager.callRoute(
    'post /receipts',
    {
      clientId: id,
      date,
      method: 'bank',
      reference: 'NEFT804571904',
      allocations,
    },
    date,
  );

  const currentInvoices = [];
  for (const invoice of invoices) {
    currentInvoices.push(
      await manager.callRoute('get /documents/:id', {id: invoice.id}),
    );
  }
  return {invoices: currentInvoices};
}
