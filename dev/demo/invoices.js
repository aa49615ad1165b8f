import {addDays} from '@kaambahi/domain/calendar';
import {calculatePercentage} from '@kaambahi/domain/money';
import {buildLines} from './catalogues.js';

// Days ago, client, quantities by item, percentage paid.
const INVOICES = [
  [205, 'kaveri', {identity: 1, workshop: 1}, 100],
  [178, 'sahyadri', {workshop: 2, design: 40}, 100],
  [150, 'marina', {design: 64, development: 30}, 100],
  [131, 'filterCoffee', {design: 12, brochure: 500}, 0],
  [118, 'sahyadri', {development: 120}, 100],
  [97, 'northstar', {workshop: 1, design: 36}, 50],
  [84, 'kaveri', {development: 88, hosting: 3}, 100],
  [68, 'rangrez', {identity: 1}, 0],
  [55, 'marina', {development: 96}, 100],
  [41, 'sahyadri', {development: 104, design: 18}, 0],
  [24, 'kaveri', {design: 42.5, brochure: 2000}, 100],
  [16, 'northstar', {design: 58}, 0],
  [4, 'marina', {hosting: 3, development: 22}, 40],
  [0, 'sahyadri', {development: 76, hosting: 1}, 0],
];

const USUAL_PAYMENT_DELAY_DAYS = 22;

export async function seedInvoices({team: {manager}, clients, items, today}) {
  const {defaultTerms} = await manager.callRoute('get /organisation');
  const createDraft = (date, clientKey, quantities) =>
    manager.callRoute(
      'post /documents',
      {
        type: 'invoice',
        clientId: clients[clientKey].id,
        date,
        lines: buildLines(items, quantities),
        terms: defaultTerms,
      },
      date,
    );

  const invoices = [];
  for (const [daysAgo, clientKey, quantities, paidPercent] of INVOICES) {
    const date = addDays(today, -daysAgo);
    const {id, total} = await createDraft(date, clientKey, quantities);
    await manager.callRoute('post /invoices/:id/issue', {id}, date);
    if (paidPercent > 0) {
      const paymentDate = addDays(
        date,
        Math.min(daysAgo, USUAL_PAYMENT_DELAY_DAYS),
      );
      const payment = {
        invoiceId: id,
        amount: calculatePercentage(total, paidPercent),
        date: paymentDate,
        method: 'bank',
        reference: `NEFT${804512000 + daysAgo * 731}`,
      };
      await manager.callRoute('post /payments', payment, paymentDate);
    }
    invoices.push(await manager.callRoute('get /documents/:id', {id}));
  }

  await createDraft(today, 'kaveri', {development: 24, hosting: 3});
  return {invoices};
}
