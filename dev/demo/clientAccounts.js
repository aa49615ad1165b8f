import {proposeTransfer} from '@kaambahi/domain/ledger/reportedTransfers';
import _ from 'lodash';
import {saveQuestion} from '../../server/operations/clientAccounts/questions.js';
import {saveTransferReport} from '../../server/operations/clientAccounts/transfers.js';

/** Shares two account pages. One client asks about an invoice, and the other reports one transfer for two. */
export async function seedClientAccounts({
  context,
  team: {manager},
  clients,
  today,
}) {
  const {orgId} = manager;
  const visitorContext = {...context, orgId};
  const {marina: asker, northstar: payer} = clients;
  const listOpenInvoices = ({id: clientId}) =>
    context.store.receivables.listOpenInvoices(orgId, {clientId});
  for (const {id} of [asker, payer]) {
    await manager.callRoute('post /clients/:id/account-link', {id});
  }

  await saveQuestion(visitorContext, {
    invoiceId: _.last(await listOpenInvoices(asker)).id,
    name: asker.contactName,
    email: asker.email,
    body: 'Our auditor asks for the signed work order behind this invoice. Could you send a copy?',
  });

  const invoices = _.takeRight(await listOpenInvoices(payer), 2);
  await saveTransferReport(visitorContext, payer.id, {
    ...proposeTransfer(invoices, payer.tdsRate),
    invoiceIds: _.map(invoices, 'id'),
    date: today,
    reference: 'HDFCN52700963154',
  });
}
