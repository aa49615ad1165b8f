import _ from 'lodash';
import {isForeign} from '../../currencies.js';
import {listReportedInvoiceIds} from '../../ledger/reportedTransfers.js';
import {isReportedNear} from '../lines.js';
import {listInvoiceSerials, sharesReference} from '../narration.js';
import {getNameSearchText, isNameKey, listNameFields} from '../payerKeys.js';
import {mayHoldRemark} from '../payerNames.js';
import {lookUpAll} from './ledger.js';
import {spellsName} from './names.js';
import {IDENTIFIED_SCORE, PAYER_SCORES} from './scores.js';

const MAX_PAYER_COUNT = 5;

const getSerial = ({number}) => Number(/(\d+)\D*$/.exec(number)?.[1]);

const isDistinctiveName = ({kind}) => kind !== 'similarName';

export const listReferencedReports = (deposit, ledger) =>
  lookUpAll(ledger.reportsByReference, deposit.phrases).filter(report =>
    sharesReference(deposit, report),
  );

function listInvoiceClues(deposit, ledger, referencedReports) {
  const buildClues = (kind, invoices) =>
    invoices.map(invoice => ({kind, clientId: invoice.clientId, invoice}));
  const listInvoices = reports =>
    lookUpAll(ledger.invoicesById, reports.flatMap(listReportedInvoiceIds));
  const byReference = listReferencedReports(deposit, ledger);
  const clues = [
    ...buildClues('reportedReference', listInvoices(byReference)),
    ...buildClues(
      'invoiceNumber',
      lookUpAll(ledger.invoicesByNumber, deposit.phrases),
    ),
  ];
  if (clues.length > 0) {
    return clues;
  }
  const byAmount = _.filter(
    ledger.reportsByAmount[deposit.amount],
    report => !referencedReports.has(report) && isReportedNear(deposit, report),
  );
  return buildClues('reportedAmount', listInvoices(byAmount));
}

/**
 * A remembered payer identifies a client only if nothing points to another. A name that
 * was cut short, such as KAVERI, may also be that of any client whose name it begins.
 * Text that may be a remark, which any payer can write, gives only a guess.
 */
function listRememberedClues(deposit, ledger, nameClues) {
  const key = deposit.payerKeys.find(
    candidate => ledger.payersByKey[candidate],
  );
  if (!key) {
    return [];
  }
  const clientIds = _.uniq(_.map(ledger.payersByKey[key], 'clientId'));
  const rivalClues = nameClues.filter(
    clue => isDistinctiveName(clue) || isNameKey(key),
  );
  const isShared = _.union(clientIds, _.map(rivalClues, 'clientId')).length > 1;
  if (isShared) {
    return clientIds.map(clientId => ({kind: 'sharedPayer', clientId}));
  }
  const mayBeRemark =
    isNameKey(key) &&
    nameClues.length === 0 &&
    mayHoldRemark(deposit.narration.toUpperCase());
  return [
    {
      kind: mayBeRemark ? 'sameWords' : 'confirmedBefore',
      clientId: clientIds[0],
    },
  ];
}

function listNameClues(deposit, ledger) {
  const text = getNameSearchText(deposit);
  const getDistinctiveKind = clientId =>
    spellsName(ledger.clientsById[clientId].name, text, listNameFields(deposit))
      ? 'name'
      : 'inexactName';
  const nameClues = ledger
    .findClientsByName(text)
    .map(({clientId, isDistinctive}) => ({
      kind: isDistinctive ? getDistinctiveKind(clientId) : 'similarName',
      clientId,
    }));
  return [...listRememberedClues(deposit, ledger, nameClues), ...nameClues];
}

export function buildPayer(client, clueKinds, namedInvoices = []) {
  const score = _.max(clueKinds.map(kind => PAYER_SCORES[kind]));
  const isIdentified = score >= IDENTIFIED_SCORE;
  return {client, clueKinds, namedInvoices, score, isIdentified};
}

/** True if only a name like the client's identifies `payer`, who may then be someone else. */
export const hasOnlyInexactName = ({clueKinds}) =>
  _.isEqual(
    clueKinds.filter(kind => PAYER_SCORES[kind] >= IDENTIFIED_SCORE),
    ['inexactName'],
  );

/** Returns the deposit's payer who is the client of a record, or else that client as a guess. */
export const findPayer = (deposit, {clientId}, ledger) =>
  deposit.payers.find(({client}) => client.id === clientId) ??
  buildPayer(ledger.clientsById[clientId], ['amountOnly']);

/**
 * Lists the clients who may have made `deposit`, with the invoices that it points to.
 * `referencedReports` already belong to some deposit, so their amounts are no clue.
 */
export function identifyPayers(
  deposit,
  ledger,
  referencedReports,
  aliasClues = [],
) {
  const serials = listInvoiceSerials(deposit.narration);
  const nameClues = listNameClues(deposit, ledger);
  const hasName = nameClues.some(isDistinctiveName);
  // One client's reported amount does not explain a deposit in another's name.
  const invoiceClues = listInvoiceClues(
    deposit,
    ledger,
    referencedReports,
  ).filter(
    ({kind, clientId}) =>
      kind !== 'reportedAmount' || !hasName || _.some(nameClues, {clientId}),
  );
  const cluesByClient = _.groupBy(
    [...invoiceClues, ...nameClues, ...aliasClues],
    'clientId',
  );
  const payers = _.map(cluesByClient, (clues, clientId) => {
    const invoicesBySerial = serials.flatMap(serial =>
      _.filter(
        ledger.invoicesByClient[clientId],
        invoice =>
          invoice.date <= deposit.date && getSerial(invoice) === serial,
      ),
    );
    const invoices = _.uniq(_.compact(_.map(clues, 'invoice')));
    // Serials restart each year, so a full number overrides its serial.
    const others = _.differenceBy(
      _.uniq(invoicesBySerial),
      invoices,
      getSerial,
    );
    return buildPayer(
      ledger.clientsById[clientId],
      _.uniq(_.map(clues, 'kind')),
      _.sortBy(_.reject([...invoices, ...others], isForeign), ['date', 'id']),
    );
  });
  return _.orderBy(payers, 'score', 'desc').slice(0, MAX_PAYER_COUNT);
}
