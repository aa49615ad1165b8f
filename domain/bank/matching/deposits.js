import _ from 'lodash';
import {toPaise} from '../../money.js';
import {listPhrases} from '../narration.js';
import {
  findPayerName,
  getNameSearchText,
  isNameKey,
  listPayerKeys,
} from '../payerKeys.js';
import {lookUpAll} from './ledger.js';
import {createNameIndex} from './names.js';
import {identifyPayers, listReferencedReports} from './payers.js';

export const hasIdentifiedPayer = ({payers}) => _.some(payers, 'isIdentified');

const isUnderOtherName = ({namedInvoices, clueKinds}) =>
  namedInvoices.length > 0 &&
  _.intersection(clueKinds, ['name', 'inexactName', 'similarName']).length ===
    0;

/**
 * Returns `listAliasClues(deposit)`. It learns from the other `deposits` a client's UPI ID, or
 * another name that pays their invoices, such as the owner's. An alias of several clients is no clue.
 */
function createAliasFinder(deposits) {
  const sources = deposits.filter(
    ({payers}) =>
      payers.length === 1 &&
      (payers[0].isIdentified || isUnderOtherName(payers[0])),
  );
  const aliasesByKey = _.groupBy(
    sources.map(({payers, payerKeys}) => ({
      clientId: payers[0].client.id,
      key: _.reject(payerKeys, isNameKey)[0],
    })),
    'key',
  );
  const findClientsByAlias = createNameIndex(
    sources
      .filter(({payers}) => isUnderOtherName(payers[0]))
      .map(source => ({
        id: source.payers[0].client.id,
        name: findPayerName(source),
      }))
      .filter(({name}) => name !== null),
  );

  return function listAliasClues(deposit) {
    const aliases = [
      ...lookUpAll(aliasesByKey, deposit.payerKeys),
      ...findClientsByAlias(getNameSearchText(deposit)),
    ];
    const clientIds = _.uniq(_.map(aliases, 'clientId'));
    return clientIds.length === 1
      ? [{kind: 'samePayer', clientId: clientIds[0]}]
      : [];
  };
}

/** Returns `lines` in date order, each with its `paise`, `phrases`, `payerKeys` and possible `payers`. */
export function prepareDeposits(lines, ledger) {
  const deposits = _.sortBy(lines, ['date', 'id']).map(line => ({
    ...line,
    paise: toPaise(line.amount),
    phrases: listPhrases(line),
    payerKeys: listPayerKeys(line),
  }));
  const referencedReports = new Set(
    deposits.flatMap(deposit => listReferencedReports(deposit, ledger)),
  );
  for (const deposit of deposits) {
    deposit.payers = identifyPayers(deposit, ledger, referencedReports);
  }

  const listAliasClues = createAliasFinder(deposits);
  for (const deposit of _.reject(deposits, hasIdentifiedPayer)) {
    const aliasClues = listAliasClues(deposit);
    if (aliasClues.length > 0) {
      deposit.payers = identifyPayers(
        deposit,
        ledger,
        referencedReports,
        aliasClues,
      );
    }
  }
  return deposits;
}
