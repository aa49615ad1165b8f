import _ from 'lodash';
import {isOverseas} from '../clients.js';
import {STATE_NAMES} from '../gst/states.js';
import {Refusal} from '../refusals/index.js';
import {isPinCodeOfState} from './pinCodes.js';
import {isLongEnough, toPortalText} from './portalText.js';

const FIELD_CHECKS = {
  name: ({name}) => isLongEnough(toPortalText(name)),
  address: ({address}) => Boolean(toPortalText(address)),
  billingAddress: ({billingAddress}) => Boolean(toPortalText(billingAddress)),
  city: ({city}) => isLongEnough(toPortalText(city)),
  pinCode: party => isOverseas(party) || isPinCodeOfState(party),
};

const FIELDS_BY_SIDE = {
  seller: ['name', 'address', 'city', 'pinCode'],
  buyer: ['name', 'billingAddress', 'city', 'pinCode'],
};

const FIELD_LABELS = {
  name: 'full legal name',
  address: 'address',
  billingAddress: 'billing address',
  city: 'city',
  pinCode: 'PIN code',
};

export const isFieldAccepted = (party, field) => FIELD_CHECKS[field](party);

/** Lists the fields of `party` that the portal would refuse. `side` is `seller` or `buyer`. */
export const listMissingFields = (side, party) =>
  FIELDS_BY_SIDE[side].filter(field => !isFieldAccepted(party, field));

const completeParty = (side, frozen, current) => ({
  ...frozen,
  ..._.pick(current, listMissingFields(side, frozen)),
});

/** Takes what the document's frozen parties lack, as older ones do, from the current records. */
export const completeParties = (document, {organisation, client}) => ({
  ...document,
  seller: completeParty('seller', document.seller, organisation),
  buyer: completeParty('buyer', document.buyer, client),
});

/** A firm that is large enough for e-invoices must give at least six digits. */
export const isFullCode = code => [6, 8].includes(code?.length);

export const listLineNumbers = (lines, isListed) =>
  lines.flatMap((line, index) => (isListed(line) ? [index + 1] : []));

function listPartyErrors(side, party, path) {
  const buildMessage = field =>
    field === 'pinCode' && party.pinCode
      ? `Correct the PIN code of ${party.name}: ${party.pinCode} is not in ${STATE_NAMES[party.stateCode]}.`
      : `Add the ${FIELD_LABELS[field]} of ${party.name}.`;
  return listMissingFields(side, party).map(field => [
    `${path}.${field}`,
    buildMessage(field),
  ]);
}

// A credit note repeats its invoice's codes, which cannot change.
function listCodeErrors({type, lines}) {
  const lineNumbers = listLineNumbers(lines, line => !isFullCode(line.hsnSac));
  if (type !== 'invoice' || lineNumbers.length === 0) {
    return [];
  }
  const noun = lineNumbers.length === 1 ? 'line' : 'lines';
  return [
    [
      `lines.${lineNumbers[0] - 1}.hsnSac`,
      `Give ${noun} ${lineNumbers.join(', ')} an HSN or SAC code of 6 or 8 digits.`,
    ],
  ];
}

/** Names everything that the portal needs and `document` lacks, in one refusal. */
export function assertPortalDetails(document) {
  const fields = Object.fromEntries([
    ...listPartyErrors('seller', document.seller, 'organisation'),
    ...listPartyErrors('buyer', document.buyer, 'client'),
    ...listCodeErrors(document),
  ]);
  if (!_.isEmpty(fields)) {
    const summary = Object.values(fields).join(' ');
    throw new Refusal('e_invoice_incomplete', {summary}, {fields});
  }
}
