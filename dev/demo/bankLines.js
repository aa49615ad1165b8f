import {addDays} from '@kaambahi/domain/calendar';
import {proposeFullPayment} from '@kaambahi/domain/ledger/tds';
import {sumMoneyBy} from '@kaambahi/domain/money';

/** Imports a statement whose deposits show each kind of suggestion. */
export async function seedBankLines({
  context,
  team: {manager},
  clients,
  today,
}) {
  const {store} = context;
  const {orgId} = manager;
  const invoices = await store.receivables.listOpenInvoices(orgId, {
    clientId: clients.sahyadri.id,
    limit: 3,
  });
  const [report] = await store.paymentReports.list(orgId, {status: 'waiting'});
  const [payment] = await store.receipts.list(orgId, {
    clientId: clients.marina.id,
  });
  const amountAfterTds = sumMoneyBy(
    invoices
      .filter(({id}) => id !== report.invoiceId)
      .map(invoice => proposeFullPayment(invoice, 10)),
    'amount',
  );

  const rows = [
    ['Date', 'Narration', 'Deposit Amt.'],
    [addDays(today, -8), 'CREDIT INTEREST CAPITALISED', '1842.00'],
    [
      payment.date,
      `NEFT CR-IOBA0001204-MARINA HEALTH CLI-${payment.reference}`,
      payment.amount,
    ],
    [
      addDays(today, -1),
      'IMPS-700614829305-NORTH STAR LERNING-KKBK-PART',
      '50000.00',
    ],
    [
      today,
      `NEFT CR-ICIC0000104-CMS VENDOR PAYMENT-${report.reference}`,
      report.amount,
    ],
    [
      today,
      'RTGS CR-SBIN0000454-SAHYADRI LOGISTIC-SBINR52027010800481264',
      amountAfterTds,
    ],
  ];
  await manager.callRoute('post /bank-statements', {
    file: {bytes: Buffer.from(rows.join('\n'))},
  });
}
