import _ from 'lodash';
import {usesEInvoices} from '../eInvoices/requirement.js';
import {PAYMENT_DETAIL_FIELDS} from '../organisation/paymentDetails.js';
import {getPan} from '../organisation/registrations.js';

const SELLER_FIELDS = [
  'name',
  'gstin',
  'stateCode',
  'address',
  'email',
  'phone',
  'corporateId',
  'udyamNumber',
  'logoUrl',
  'signatureUrl',
  'brandColor',
  'signatoryName',
  'lutNumbers',
  ...PAYMENT_DETAIL_FIELDS,
];

const BUYER_FIELDS = [
  'name',
  'contactName',
  'gstin',
  'stateCode',
  'gstCategory',
  'country',
  'currency',
  'billingAddress',
  'email',
  'phone',
];

// Only a firm that uses e-invoices can see and correct these, so no other prints them.
const E_INVOICE_FIELDS = ['city', 'pinCode'];

/** Copies the details that a document prints about both parties. */
export function snapshotParties(organisation, client) {
  const extraFields = usesEInvoices(organisation) ? E_INVOICE_FIELDS : [];
  return {
    seller: {
      ..._.pick(organisation, SELLER_FIELDS, extraFields),
      pan: getPan(organisation),
    },
    buyer: _.pick(client, BUYER_FIELDS, extraFields),
  };
}

/** Release 1.0.0 froze a `seller` without the `pan` key. Its documents keep that release's layout. */
export const hasLegacyLayout = ({seller}) => !('pan' in seller);
