import _ from 'lodash';
import {getFinancialYear} from '../../calendar.js';
import {ACCOUNTS} from '../ledgerNames.js';
import {selectExportedVouchers} from './vouchers.js';
import {
  DUTY_HEADS,
  formatTallyDate,
  renderElement,
  renderEnvelope,
  renderFields,
  toTallyParty,
} from './xml.js';

const ACCOUNTS_BY_GROUP = {
  'Sales Accounts': ['sales', 'exportSales', 'sezSales'],
  'Duties & Taxes': ['cgst', 'sgst', 'igst'],
  'Current Assets': ['advanceGst', 'refundableGst', 'tds'],
  'Bank Accounts': ['bank'],
  'Cash-in-Hand': ['cash'],
  'Indirect Expenses': [
    'bankCharges',
    'exchangeDifference',
    'badDebts',
    'roundOff',
  ],
};

// Tally's fixed choices start with U+0004, although XML 1.0 forbids it.
const GST_APPLICABLE = '<GSTAPPLICABLE>&#4; Applicable</GSTAPPLICABLE>';

function renderAccountDetails(account, {gstin}) {
  const group = _.findKey(ACCOUNTS_BY_GROUP, accounts =>
    accounts.includes(account),
  );
  const isSales = group === 'Sales Accounts';
  return [
    renderFields({
      PARENT: group,
      TAXTYPE: DUTY_HEADS[account] && 'GST',
      GSTDUTYHEAD: DUTY_HEADS[account],
      AFFECTSSTOCK: isSales && 'No',
    }),
    ...(isSales && gstin
      ? [GST_APPLICABLE, renderFields({GSTTYPEOFSUPPLY: 'Services'})]
      : []),
  ];
}

// Older releases of Tally read the plain fields, and newer ones the dated lists.
function renderClientDetails(client, yearStart) {
  const {gstin, registrationType, state, country} = toTallyParty(client);
  const renderDatedList = (tag, fields) =>
    renderElement(tag, [
      renderFields({APPLICABLEFROM: formatTallyDate(yearStart), ...fields}),
    ]);
  return [
    renderFields({
      PARENT: 'Sundry Debtors',
      ISBILLWISEON: 'Yes',
      LEDSTATENAME: state,
      COUNTRYNAME: country,
      GSTREGISTRATIONTYPE: registrationType,
      PARTYGSTIN: gstin,
    }),
    renderDatedList('LEDMAILINGDETAILS.LIST', {
      MAILINGNAME: client.name,
      STATE: state,
      COUNTRY: country,
    }),
    renderDatedList('LEDGSTREGDETAILS.LIST', {
      GSTREGISTRATIONTYPE: registrationType,
      PLACEOFSUPPLY: state,
      STATE: state,
      GSTIN: gstin,
    }),
  ];
}

const renderLedger = (name, details) =>
  renderElement(
    'LEDGER',
    [renderElement('NAME.LIST', [renderFields({NAME: name})]), ...details],
    {
      NAME: name,
      ACTION: 'Create',
    },
  );

/** Renders the ledgers that `vouchers` use. An opening balance would overwrite the accountant's, so none is sent. */
export function renderLedgersXml({
  organisation,
  period,
  clients,
  vouchers,
  ledgerNames,
}) {
  const exported = selectExportedVouchers(vouchers);
  const accounts = _.intersection(
    ACCOUNTS,
    _.map(_.flatMap(exported, 'lines'), 'account'),
  );
  const clientsById = _.keyBy(clients, 'id');
  const yearStart = getFinancialYear(
    period.from,
    organisation.fyStartMonth,
  ).from;
  const keys = _.uniqBy(
    [...accounts, ..._.compact(_.map(exported, 'clientId'))],
    key => ledgerNames[key],
  );
  return renderEnvelope({
    reportName: 'All Masters',
    companyName: organisation.name,
    records: keys.map(key =>
      renderLedger(
        ledgerNames[key],
        key in clientsById
          ? renderClientDetails(clientsById[key], yearStart)
          : renderAccountDetails(key, organisation),
      ),
    ),
  });
}
