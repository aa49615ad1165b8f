import {paysByRemittance} from '@kaambahi/domain/clients';
import {assertPayable, hasPaymentDetails} from '@kaambahi/domain/paymentLinks';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {lockDocument} from '../documents/reading.js';
import {resolveNotifications} from '../notifications.js';
import {buildRecord} from '../records.js';
import {generateSecret} from '../secrets.js';

const getLinkUrl = ({settings}, link) =>
  `${settings.publicUrl}/pay/${link.token}`;

async function insertLink(context, invoiceId) {
  const link = buildRecord(context, {
    invoiceId,
    token: generateSecret(),
    createdAt: context.now,
  });
  await context.store.paymentLinks.insert(link);
  return link;
}

/** Returns `{linkId, url}` for the invoice `id`, which has at most one link. Needs a transaction. */
export async function getOrCreatePaymentLink(context, {id}) {
  const {store, orgId} = context;
  const invoice = await lockDocument(context, id, 'invoice');
  assertPayable(invoice);
  if (
    !hasPaymentDetails(await store.organisations.find(orgId), invoice.buyer)
  ) {
    throw new Refusal(
      paysByRemittance(invoice.buyer)
        ? 'remittance_details_missing'
        : 'payment_details_missing',
    );
  }

  const link =
    (await store.paymentLinks.findByInvoice(orgId, id)) ??
    (await insertLink(context, id));
  return {linkId: link.id, url: getLinkUrl(context, link)};
}

/** Moves the link and waiting reports of `replaced` to `invoice`, which must be the same client's. */
export async function inheritPaymentLink(context, invoice, replaced) {
  const {store, orgId} = context;
  await store.paymentLinks.move(orgId, replaced.id, invoice.id);
  await store.paymentReports.moveWaiting(orgId, replaced.id, invoice.id);
  await resolveNotifications(context, {
    recordId: replaced.id,
    kinds: ['payment_reported'],
  });
  announceChange(context, 'paymentReports', FINANCE_TEAM);
}
