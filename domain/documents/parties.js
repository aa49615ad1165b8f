import _ from 'lodash';
import {PAYMENT_DETAIL_FIELDS} from '../organisation/paymentDetails.js';

const SELLER_FIELDS = [
  'name',
  'gstin',
  'stateCode',
  'address',
  'email',
  'phone',
  'logoUrl',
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

/** Copies the details that a document prints about both parties. */
export const snapshotParties = (organisation, client) => ({
  seller: _.pick(organisation, SELLER_FIELDS),
  buyer: _.pick(client, BUYER_FIELDS),
});
