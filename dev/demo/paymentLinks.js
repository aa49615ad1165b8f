import {calculatePercentage, ZERO} from '@kaambahi/domain/money';
import _ from 'lodash';
import {savePaymentReport} from '../../server/operations/paymentLinks/payer.js';

/** Shares the newest overdue invoice, whose client then reports paying half of it. */
export async function seedPaymentLinks({context, team, invoices, today}) {
  const {manager} = team;
  const {id, balance} = _.findLast(invoices, 'overdue');
  const {linkId} = await manager.callRoute('post /invoices/:id/payment-link', {
    id,
  });

  await savePaymentReport(
    {...context, orgId: manager.orgId},
    {id: linkId, invoiceId: id},
    {
      amount: calculatePercentage(balance, 50),
      tds: ZERO,
      date: today,
      reference: 'ICICN52700841937',
    },
  );
}
