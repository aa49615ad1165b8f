import _ from 'lodash';

const SELLER_FIELDS = [
  'name',
  'gstin',
  'stateCode',
  'address',
  'email',
  'phone',
  'logoUrl',
  'signatoryName',
  'upiId',
  'bankName',
  'bankAccountName',
  'bankAccountNumber',
  'bankIfsc',
];

const BUYER_FIELDS = [
  'name',
  'contactName',
  'gstin',
  'stateCode',
  'billingAddress',
  'email',
  'phone',
];

/** Copies the details that a document prints about both parties. */
export const snapshotParties = (organisation, client) => ({
  seller: _.pick(organisation, SELLER_FIELDS),
  buyer: _.pick(client, BUYER_FIELDS),
});
