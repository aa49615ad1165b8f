import _ from 'lodash';
import {countDaysBetween} from '../../calendar.js';
import {getZeroRateKind, isAtZeroRate} from '../../gst/rates.js';
import {STATE_NAMES} from '../../gst/states.js';
import {
  isExport,
  isReverseCharge,
  isUnderLut,
  isZeroRated,
} from '../../gst/supply.js';
import {getUqc, SERVICE_UQC} from '../../gst/uqc.js';
import {isPositive, isZero, negateMoney, sumMoneyBy} from '../../money.js';
import {MONEY_ACCOUNTS, sumDebits} from '../lines.js';
import {formatNarration} from '../narration.js';
import {
  DUTY_HEADS,
  formatTallyDate,
  renderElement,
  renderEnvelope,
  renderFields,
  toTallyParty,
} from './xml.js';

const VIEW = 'Accounting Voucher View';
const DOCUMENT_TYPES = {invoice: 'Sales', credit_note: 'Credit Note'};
const NEW_BILL_TYPES = {
  invoice: 'New Ref',
  credit_note: 'New Ref',
  receipt: 'Advance',
};
const ZERO_RATE_NAMES = {
  nil: 'Nil Rated',
  exempt: 'Exempt',
  non_gst: 'Non-GST',
};

/** Tally already has what an import brought from other software. */
export const selectExportedVouchers = vouchers =>
  vouchers.filter(({kind, lines}) => kind !== 'opening' && lines.length > 0);

function getVoucherType(voucher) {
  const received = sumDebits(voucher, ...MONEY_ACCOUNTS);
  if (isZero(received)) {
    return DOCUMENT_TYPES[voucher.kind] ?? 'Journal';
  }
  return isPositive(received) ? 'Receipt' : 'Payment';
}

function getBillType({bill}, {kind, number, reversedDate}) {
  if (!bill) {
    return 'On Account';
  }
  return bill === number && !reversedDate ? NEW_BILL_TYPES[kind] : 'Agst Ref';
}

function renderBill(line, voucher) {
  const {kind, date, document} = voucher;
  return renderElement('BILLALLOCATIONS.LIST', [
    renderFields({
      NAME: line.bill,
      BILLTYPE: getBillType(line, voucher),
      BILLCREDITPERIOD:
        kind === 'invoice' &&
        `${countDaysBetween(date, document.dueDate)} Days`,
      AMOUNT: negateMoney(line.amount),
    }),
  ]);
}

const getZeroRatedNature = document =>
  `${isExport(document) ? 'Exports' : 'Sales to SEZ'} - ${isUnderLut(document) ? 'LUT/Bond' : 'Taxable'}`;

// Memoised, because these are a third of a file and a company uses few rates.
const renderRateDetails = _.memoize(gstRate =>
  _.map(DUTY_HEADS, (name, head) =>
    renderElement('RATEDETAILS.LIST', [
      renderFields({
        GSTRATEDUTYHEAD: name,
        GSTRATEVALUATIONTYPE: 'Based on Value',
        GSTRATE: String(head === 'igst' ? gstRate : gstRate / 2),
      }),
    ]),
  ),
);

const renderItemTax = (item, document) => [
  renderFields({
    GSTHSNNAME: item.hsnSac,
    GSTOVRDNTAXABILITY: isAtZeroRate(item)
      ? ZERO_RATE_NAMES[getZeroRateKind(item)]
      : 'Taxable',
    GSTOVRDNTYPEOFSUPPLY:
      item.hsnSac && (getUqc(item) === SERVICE_UQC ? 'Services' : 'Goods'),
    GSTOVRDNNATURE: isZeroRated(document) && getZeroRatedNature(document),
  }),
  ...renderRateDetails(item.gstRate),
];

// In Tally a debit is negative.
const renderEntry = ({name, amount, details}) =>
  renderElement('ALLLEDGERENTRIES.LIST', [
    renderFields({
      LEDGERNAME: name,
      ISDEEMEDPOSITIVE: isPositive(amount) ? 'Yes' : 'No',
      AMOUNT: negateMoney(amount),
    }),
    ...details,
  ]);

/** The client's lines become one entry for each side, with a bill allocation for each line. */
function listEntries(voucher, ledgerNames) {
  const {clientId, document} = voucher;
  const [clientLines, otherLines] = _.partition(voucher.lines, {
    account: 'client',
  });
  const clientSides = _.partition(clientLines, ({amount}) =>
    isPositive(amount),
  );
  return [
    ..._.reject(clientSides, _.isEmpty).map(lines => ({
      name: ledgerNames[clientId],
      amount: sumMoneyBy(lines, 'amount'),
      details: lines.map(line => renderBill(line, voucher)),
    })),
    ...otherLines.map(({account, amount, item}) => ({
      name: ledgerNames[account],
      amount,
      details:
        item && document.sellerGstin ? renderItemTax(item, document) : [],
    })),
  ];
}

function getSupplyFields(document) {
  const party = toTallyParty({
    gstin: document.buyerGstin,
    stateCode: document.buyerStateCode,
    country: document.buyerCountry,
  });
  return {
    PARTYNAME: document.buyerName,
    GSTREGISTRATIONTYPE: party.registrationType,
    PARTYGSTIN: party.gstin,
    STATENAME: party.state,
    COUNTRYOFRESIDENCE: party.country,
    PLACEOFSUPPLY: STATE_NAMES[document.placeOfSupply],
    CMPGSTIN: document.sellerGstin,
    ISREVERSECHARGEAPPLICABLE: isReverseCharge(document) && 'Yes',
  };
}

function renderVoucher(voucher, ledgerNames) {
  const {id, clientId, number, reference, reversedDate, document} = voucher;
  const type = getVoucherType(voucher);
  const date = formatTallyDate(voucher.date);
  const fields = renderFields({
    DATE: date,
    EFFECTIVEDATE: date,
    VOUCHERTYPENAME: type,
    VOUCHERNUMBER: !reversedDate && number,
    REFERENCE: number ?? reference,
    NARRATION: formatNarration(voucher),
    PERSISTEDVIEW: VIEW,
    PARTYLEDGERNAME: ledgerNames[clientId],
    ...(document && getSupplyFields(document)),
  });
  // Creating a voucher again under the same REMOTEID updates it.
  return renderElement(
    'VOUCHER',
    [fields, ...listEntries(voucher, ledgerNames).map(renderEntry)],
    {
      REMOTEID: id,
      VCHTYPE: type,
      ACTION: 'Create',
      OBJVIEW: VIEW,
    },
  );
}

export const renderVouchersXml = ({organisation, vouchers, ledgerNames}) =>
  renderEnvelope({
    reportName: 'Vouchers',
    companyName: organisation.name,
    records: selectExportedVouchers(vouchers).map(voucher =>
      renderVoucher(voucher, ledgerNames),
    ),
  });
