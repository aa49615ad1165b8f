import {isOverseas} from '@kaambahi/domain/clients';
import {getGstinStateCode} from '@kaambahi/domain/gst/gstin';
import {splitSeriesNumber} from '@kaambahi/domain/imports/series';
import {convertToRupees, sumMoney, sumMoneyBy} from '@kaambahi/domain/money';
import _ from 'lodash';
import {quoteText} from '../../spreadsheets/cells.js';
import {createDateParser} from '../../spreadsheets/dates.js';
import {createClientDirectory} from './clientDirectory.js';
import {readLocation} from './clientLocation.js';
import {buildClient, readIdentity, readStateCode} from './clientRow.js';
import {planCredits} from './creditPlan.js';
import {assertClientCurrency, readValuation} from './currencies.js';
import {listLaterOutcomes, mergeRows} from './invoiceGroups.js';
import {assertSameInvoice, isExactRepeat} from './invoiceRecord.js';
import {readInvoiceRow} from './invoiceRow.js';
import {assertNumberAllowed, planSeries} from './invoiceSeries.js';
import {checkFileTotal} from './invoiceTotals.js';
import {
  assertRowDateOpen,
  listRecords,
  MAX_REVIEWED_ROWS,
  planRows,
  skipRow,
  summariseOutcomes,
} from './plan.js';
import {clearPlaceholders, toNumberKey} from './values.js';

function buildLookups(
  {today},
  {dateTexts, layout},
  {clients, documents, ...others},
) {
  const getNumberKey = ({number}) => toNumberKey(number);
  const [cancelledImports, numberHolders] = _.partition(documents, {
    isImported: true,
    status: 'cancelled',
  });
  return {
    ...others,
    today,
    layout,
    directory: createClientDirectory(clients),
    documentsByNumber: new Map(
      numberHolders.map(document => [getNumberKey(document), document]),
    ),
    // Those that were cancelled one by one, and not by undoing their import.
    cancelledByNumber: _.groupBy(
      _.reject(cancelledImports, 'isImportUndone'),
      getNumberKey,
    ),
    parseDate: createDateParser(dateTexts),
  };
}

/** Returns `{client, newClient?}`. Call it last, because later rows find the client that it adds. */
function findOrAddClient(
  context,
  {cells, identity, currency},
  {directory, defaultStateCode},
) {
  const stored = directory.findClient(identity);
  if (stored) {
    assertClientCurrency(stored, currency);
    return {client: stored};
  }
  const location = readLocation(cells);
  // An invoice's place of supply can differ from its client's state, so it is read last.
  const stateCode = isOverseas(location)
    ? null
    : (getGstinStateCode(identity.gstin ?? '') ??
      readStateCode(cells.billingState || cells.state));
  const client = buildClient(
    context,
    {...identity, ...location, stateCode},
    defaultStateCode,
  );
  const sharesGstinWith = directory.findNameByGstin(client.gstin);
  directory.saveClient(client);
  return {client, newClient: client, sharesGstinWith};
}

/** The outcome has no action until planCredits has seen every row. */
function planCredit(context, credit, party, lookups) {
  // planCredits would refuse the row only after its client was added.
  if (!lookups.directory.findClient(party.identity)) {
    assertRowDateOpen(lookups.organisation, credit.date ?? lookups.today);
  }
  const {client, ...addition} = findOrAddClient(context, party, lookups);
  return {...addition, credit: {...credit, client}};
}

function planInvoice(context, invoice, party, lookups) {
  const {identity} = party;
  const {number, balance, currency} = invoice;
  const summary = {
    number,
    balance,
    currency,
    balanceInr: convertToRupees(balance, invoice),
    name: identity.name,
  };
  const stored = lookups.documentsByNumber.get(toNumberKey(number));
  if (stored) {
    assertSameInvoice(stored, {...invoice, identity}, lookups.directory);
    return {action: 'unchanged', ...summary};
  }
  const repeatsCancelled = _.some(
    lookups.cancelledByNumber[toNumberKey(number)],
    cancelled =>
      isExactRepeat(cancelled, {...invoice, identity}, lookups.directory),
  );
  if (repeatsCancelled) {
    return skipRow(
      `${quoteText(number)} was imported and then cancelled. Correct the row to import it again.`,
    );
  }
  assertNumberAllowed(number, lookups);
  assertRowDateOpen(lookups.organisation, invoice.date);
  const {client, ...addition} = findOrAddClient(context, party, lookups);
  return {
    action: 'created',
    ...summary,
    ...addition,
    client,
    record: {clientId: client.id, ...invoice},
  };
}

function planDocument(context, row, lookups) {
  const {invoice, credit, skipReason} = readInvoiceRow(row, lookups);
  if (skipReason) {
    return skipRow(skipReason);
  }
  const cells = clearPlaceholders(row.cells);
  const valuation = readValuation(cells);
  const party = {
    cells,
    identity: readIdentity(cells),
    currency: valuation.currency,
  };
  return credit
    ? planCredit(context, {...credit, ...valuation}, party, lookups)
    : planInvoice(context, {...invoice, ...valuation}, party, lookups);
}

/**
 * Plans the `content` that readInvoiceFile returned. Besides the invoices' `records`, the plan has
 * their `clients`, the receipt fields of its new `openingMoney`, and the `numbers` to remember.
 */
export function planInvoices(context, content, stored) {
  const {groups, usedNumbers, numbers, questions} = content;
  const lookups = buildLookups(context, content, stored);
  const rowOutcomes = planRows(groups, group => {
    const cells = mergeRows(group, lookups);
    return {...planDocument(context, {...group, cells}, lookups), cells};
  });
  const outcomes = planCredits(rowOutcomes, lookups);
  const laterOutcomes = groups.flatMap((group, index) =>
    listLaterOutcomes(group, outcomes[index]),
  );

  const newClients = _.compact(_.map(outcomes, 'newClient'));
  const openingMoney = _.compact(_.map(outcomes, 'openingMoney'));
  const credits = _.filter(outcomes, 'credit').map(({row, credit}) => ({
    row,
    ...credit,
  }));
  const {openings, ...seriesSummary} = planSeries(usedNumbers, lookups);
  return {
    records: listRecords(outcomes),
    clients: _.uniq(_.compact(_.map(outcomes, 'client'))),
    newClients,
    openingMoney,
    numbers: numbers.map(number => ({number, ...splitSeriesNumber(number)})),
    openings,
    organisation: lookups.organisation,
    report: {
      ...summariseOutcomes(_.sortBy([...outcomes, ...laterOutcomes], 'row')),
      receivablesTotal: sumMoneyBy(_.filter(outcomes, 'balance'), 'balanceInr'),
      creditTotal: sumMoney(
        credits.map(credit => convertToRupees(credit.amount, credit)),
      ),
      creditCount: credits.length,
      creditsCreated: openingMoney.length,
      credits: _.take(credits, MAX_REVIEWED_ROWS).map(
        ({client, ...credit}) => ({
          ...credit,
          name: client.name,
        }),
      ),
      totalCheck: checkFileTotal(groups, outcomes),
      questions,
      clientsCreated: newClients.length,
      numbersRemembered: numbers.length - lookups.knownNumberCount,
      ...seriesSummary,
      layout: content.layout,
    },
  };
}
