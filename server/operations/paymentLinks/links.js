import {assertPayable, hasPaymentDetails} from '@kaambahi/domain/paymentLinks';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {lockDocument} from '../documents/reading.js';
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
  assertPayable(await lockDocument(context, id, 'invoice'));
  if (!hasPaymentDetails(await store.organisations.find(orgId))) {
    throw new Refusal('payment_details_missing');
  }

  const link =
    (await store.paymentLinks.findByInvoice(orgId, id)) ??
    (await insertLink(context, id));
  return {linkId: link.id, url: getLinkUrl(context, link)};
}
