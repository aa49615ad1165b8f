import _ from 'lodash';
import {isReportedNear} from '../lines.js';
import {
  getPayerKey,
  listInvoiceSerials,
  sharesReference,
} from '../narration.js';
import {lookUpAll} from './ledger.js';
import {IDENTIFIED_SCORE, PAYER_SCORES} from './scores.js';

const MAX_PAYER_COUNT = 5;

const getSerial = ({number}) => Number(/(\d+)\D*$/.exec(number)?.[1]);

export const listReferencedReports = (deposit, ledger) =>
  lookUpAll(ledger.reportsByReference, deposit.phrases).filter(report =>
    sharesReference(deposit, report),
  );

function listInvoiceClues(deposit, ledger, referencedReports) {
  const buildClues = (kind, invoices) =>
    invoices.map(invoice => ({kind, clientId: invoice.clientId, invoice}));
  const listInvoices = reports =>
    lookUpAll(ledger.invoicesById, _.map(reports, 'invoiceId'));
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

function listNameClues({narration}, ledger) {
  const payers = ledger.payersByKey[getPayerKey(narration)] ?? [];
  return [
    ...payers.map(({clientId}) => ({
      kind: payers.length === 1 ? 'confirmedBefore' : 'sharedPayer',
      clientId,
    })),
    ...ledger.findClientsByName(narration).map(({clientId, isDistinctive}) => ({
      kind: isDistinctive ? 'name' : 'similarName',
      clientId,
    })),
  ];
}

export function buildPayer(client, clueKinds, namedInvoices = []) {
  const score = _.max(clueKinds.map(kind => PAYER_SCORES[kind]));
  const isIdentified = score >= IDENTIFIED_SCORE;
  return {client, clueKinds, namedInvoices, score, isIdentified};
}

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
  const hasName = _.some(nameClues, {kind: 'name'});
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
      _.sortBy([...invoices, ...others], ['date', 'id']),
    );
  });
  return _.orderBy(payers, 'score', 'desc').slice(0, MAX_PAYER_COUNT);
}
