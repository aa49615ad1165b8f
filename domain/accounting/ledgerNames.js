import _ from 'lodash';

export const DEFAULT_LEDGER_NAMES = {
  sales: 'Sales',
  exportSales: 'Export Sales',
  sezSales: 'SEZ Sales',
  cgst: 'Output CGST',
  sgst: 'Output SGST',
  igst: 'Output IGST',
  advanceGst: 'GST on Advances',
  refundableGst: 'GST Refundable',
  bank: 'Bank',
  cash: 'Cash',
  tds: 'TDS Receivable',
  bankCharges: 'Bank Charges',
  exchangeDifference: 'Exchange Gain or Loss',
  badDebts: 'Bad Debts',
  roundOff: 'Round Off',
};

export const ACCOUNTS = Object.keys(DEFAULT_LEDGER_NAMES);

const ID_SUFFIX_LENGTH = 6;

/** Puts `text` on one line, without the characters that XML forbids. */
export const cleanText = text =>
  text.replace(/[^!-~\u00A1-\uFFFD]+/g, ' ').trim();

const getNameKey = name => cleanText(name).toLowerCase();

/**
 * Tally knows a ledger only by its name. So a client keeps its `exportedName`, and another
 * whose name is taken gets the end of its id.
 */
function getDefaultClientNames(clients, accountNames) {
  const [exported, others] = _.partition(clients, 'exportedName');
  const namesById = _.mapValues(_.keyBy(exported, 'id'), 'exportedName');
  const takenKeys = new Set(_.map({...accountNames, ...namesById}, getNameKey));
  for (const {id, name} of _.sortBy(others, 'id')) {
    const key = getNameKey(name);
    namesById[id] = takenKeys.has(key)
      ? `${name} (${id.slice(-ID_SUFFIX_LENGTH)})`
      : name;
    takenKeys.add(key);
  }
  return namesById;
}

/** Returns the name of every ledger, by account or client id. `chosenNames` replace the defaults. */
export function resolveLedgerNames(chosenNames, clients) {
  const accountNames = {
    ...DEFAULT_LEDGER_NAMES,
    ..._.pick(chosenNames, ACCOUNTS),
  };
  return {
    ...accountNames,
    ...getDefaultClientNames(clients, accountNames),
    ...chosenNames,
  };
}

/** Lists `{clientId, name}` for each client that `vouchers` send to Tally under its default name for the first time. */
export function listNewLedgers(vouchers, {clients, chosenNames, ledgerNames}) {
  const clientIds = new Set(_.map(vouchers, 'clientId'));
  return clients
    .filter(
      ({id, exportedName}) =>
        clientIds.has(id) && !exportedName && !chosenNames[id],
    )
    .map(({id}) => ({clientId: id, name: ledgerNames[id]}));
}
