import {joinAddressLines} from '../addresses.js';
import {isForeign} from '../currencies.js';
import {
  isExport,
  isReverseCharge,
  isUnderLut,
  isZeroRated,
} from '../gst/supply.js';
import {isLongEnough, sliceText, toPortalText} from './portalText.js';
import {buildUploadAmounts} from './uploadAmounts.js';

const MAX_TEXT_LENGTH = 100;
const MAX_CITY_LENGTH = 50;
const FOREIGN_PIN_CODE = 999999;
// Notification 05/2026-Central Tax split SEZWP by whether the operations are authorised.
const AUTHORISED_SEZ_CODE_START_DATE = '2027-01-01';

export const PORTAL_TYPES = {invoice: 'INV', credit_note: 'CRN'};

export const toPortalDate = date => date.split('-').reverse().join('/');

/** URP stands for an unregistered person, which a client abroad is. */
export const getBuyerGstin = ({buyer}) => buyer.gstin ?? 'URP';

function getSupplyCode(document) {
  if (!isZeroRated(document)) {
    return 'B2B';
  }
  if (isExport(document)) {
    return isUnderLut(document) ? 'EXPWOP' : 'EXPWP';
  }
  if (isUnderLut(document)) {
    return 'SEZWOP';
  }
  return document.date < AUTHORISED_SEZ_CODE_START_DATE ? 'SEZWP' : 'SEZWPA';
}

function formatParty(party) {
  const address = toPortalText(
    joinAddressLines(party.address ?? party.billingAddress),
  );
  const secondLine = sliceText(address, MAX_TEXT_LENGTH, 2 * MAX_TEXT_LENGTH);
  return {
    Gstin: party.gstin,
    LglNm: sliceText(toPortalText(party.name), 0, MAX_TEXT_LENGTH),
    Addr1: sliceText(address, 0, MAX_TEXT_LENGTH),
    ...(isLongEnough(secondLine) && {Addr2: secondLine}),
    Loc: sliceText(toPortalText(party.city), 0, MAX_CITY_LENGTH),
    Pin: Number(party.pinCode),
    Stcd: party.stateCode,
  };
}

const formatReference = ({number, date}) => ({
  PrecDocDtls: [{InvNo: number, InvDt: toPortalDate(date)}],
});

const formatExport = document => ({
  CntCode: document.buyer.country,
  ...(isForeign(document) && {ForCur: document.currency}),
});

/**
 * Returns an entry of the portal's bulk upload, in NIC's schema 1.1. `document` has complete
 * parties, and as `reportedLines` its lines as GSTR-1 reports them.
 */
export const buildUploadEntry = document => ({
  Version: '1.1',
  TranDtls: {
    TaxSch: 'GST',
    SupTyp: getSupplyCode(document),
    RegRev: isReverseCharge(document) ? 'Y' : 'N',
  },
  DocDtls: {
    Typ: PORTAL_TYPES[document.type],
    No: document.number,
    Dt: toPortalDate(document.date),
  },
  SellerDtls: formatParty(document.seller),
  BuyerDtls: {
    ...formatParty(document.buyer),
    Gstin: getBuyerGstin(document),
    Pos: document.placeOfSupply,
    ...(isExport(document) && {Pin: FOREIGN_PIN_CODE}),
  },
  ...buildUploadAmounts(document),
  ...(document.originalInvoice && {
    RefDtls: formatReference(document.originalInvoice),
  }),
  ...(isExport(document) && {ExpDtls: formatExport(document)}),
});

export const getUploadFileName = today => `E-invoices ${today}.json`;
