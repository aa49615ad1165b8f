import {addDays} from '@kaambahi/domain/calendar';
import {getLutYear} from '@kaambahi/domain/gst/supply';
import {buildLines} from './catalogues.js';

const HOURLY_RATE_USD = 50;

function buildLutEntry(date) {
  const year = getLutYear(date);
  return [year, `AD2904${year.slice(0, 2)}004817M`];
}

/** A client in the United States has two invoices under the LUT, and has paid the first. */
export async function seedExports({team: {admin, manager}, items, today}) {
  const [firstDate, receivedDate, secondDate] = [-38, -17, -9].map(dayCount =>
    addDays(today, dayCount),
  );
  await admin.callRoute('patch /organisation', {
    lutNumbers: Object.fromEntries([firstDate, today].map(buildLutEntry)),
    bankSwift: 'HDFCINBBXXX',
  });
  const {id: clientId} = await manager.callRoute('post /clients', {
    name: 'Willow Creek Outfitters',
    contactName: 'Dana Whitfield',
    email: 'payables@willowcreek.example',
    gstCategory: 'overseas',
    country: 'US',
    currency: 'USD',
    billingAddress: '418 Alder Street\nPortland, OR 97204',
  });

  async function issueInvoice(date, hours, exchangeRate) {
    const lines = buildLines(items, {design: hours}).map(line => ({
      ...line,
      unitPrice: HOURLY_RATE_USD,
    }));
    const {id} = await manager.callRoute(
      'post /documents',
      {type: 'invoice', clientId, date, exchangeRate, lines},
      date,
    );
    return manager.callRoute('post /invoices/:id/issue', {id}, date);
  }

  const invoice = await issueInvoice(firstDate, 50, '88.4325');
  await manager.callRoute(
    'post /receipts',
    {
      clientId,
      date: receivedDate,
      method: 'bank',
      reference: 'IRM2603518842',
      receivedInr: 220378,
      chargesInr: 2372,
      certificateNumber: 'FIRA-0048213',
      allocations: [{invoiceId: invoice.id, amount: invoice.total}],
    },
    receivedDate,
  );
  await issueInvoice(secondDate, 36, '89.2150');
}
