import _ from 'lodash';
import {toPaise} from '../../money.js';
import {getPayerKey, listPhrases} from '../narration.js';
import {createNameIndex} from './names.js';
import {identifyPayers, listReferencedReports} from './payers.js';

export const hasIdentifiedPayer = ({payers}) => _.some(payers, 'isIdentified');

/** Lists `{id, name}` for each client whose invoice was paid under another name, such as its owner's. */
function listAliases(deposits) {
  const isUnderOtherName = ({namedInvoices, clueKinds}) =>
    namedInvoices.length > 0 &&
    _.intersection(clueKinds, ['name', 'similarName']).length === 0;
  return deposits
    .filter(({payers}) => payers.length === 1 && isUnderOtherName(payers[0]))
    .map(({payers, narration}) => ({
      id: payers[0].client.id,
      name: getPayerKey(narration),
    }))
    .filter(({name}) => name !== null);
}

/** An alias of several clients, such as a payment gateway's name, is no clue. */
function listAliasClues(deposit, findClientsByAlias) {
  const clientIds = _.uniq(
    _.map(findClientsByAlias(deposit.narration), 'clientId'),
  );
  return clientIds.length === 1
    ? [{kind: 'samePayer', clientId: clientIds[0]}]
    : [];
}

/** Returns `lines` in date order, each with its `paise`, `phrases` and possible `payers`. */
export async function prepareDeposits(lines, ledger, yieldControl) {
  const deposits = _.sortBy(lines, ['date', 'id']).map(line => ({
    ...line,
    paise: toPaise(line.amount),
    phrases: listPhrases(line),
  }));
  const referencedReports = new Set(
    deposits.flatMap(deposit => listReferencedReports(deposit, ledger)),
  );
  for (const deposit of deposits) {
    await yieldControl();
    deposit.payers = identifyPayers(deposit, ledger, referencedReports);
  }

  const findClientsByAlias = createNameIndex(listAliases(deposits));
  for (const deposit of _.reject(deposits, hasIdentifiedPayer)) {
    await yieldControl();
    const aliasClues = listAliasClues(deposit, findClientsByAlias);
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
