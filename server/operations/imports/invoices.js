import {getGstinStateCode} from '@kaambahi/domain/gst/gstin';
import {sumMoneyBy} from '@kaambahi/domain/money';
import _ from 'lodash';
import {createDateParser} from '../../spreadsheets/dates.js';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {postOpeningPayments} from '../ledger/posting.js';
import {buildRecord} from '../records.js';
import {createClientDirectory} from './clientDirectory.js';
import {
  assertInIndia,
  buildClient,
  readIdentity,
  readStateCode,
} from './clientRow.js';
import {groupInvoiceRows} from './invoiceGroups.js';
import {assertSameInvoice, buildInvoice} from './invoiceRecord.js';
import {readInvoiceRow} from './invoiceRow.js';
import {createSeriesPlan} from './invoiceSeries.js';
import {listRecords, planRows, skipRow} from './plan.js';
import {clearPlaceholders, toNumberKey, toSingleLine} from './values.js';

const BATCH_SIZE = 1000;

async function loadLookups({store, orgId, today}, {rows, layout}) {
  const organisation = await store.organisations.find(orgId);
  const documents = await store.imports.listDocumentsByNumbers(
    orgId,
    _.uniq(
      _.reject(rows, 'problem').map(({cells}) => toSingleLine(cells.number)),
    ),
  );
  return {
    organisation,
    today,
    layout,
    parseDate: createDateParser(
      rows.flatMap(({cells}) => [cells.date, cells.dueDate]),
    ),
    documentsByNumber: new Map(
      documents.map(document => [toNumberKey(document.number), document]),
    ),
    directory: createClientDirectory(await store.imports.listClients(orgId)),
    series: createSeriesPlan(organisation, await store.counters.list(orgId)),
  };
}

/** An invoice's place of supply can differ from its client's state, so it is read last. */
function readNewClient(cells, identity) {
  assertInIndia(cells);
  const stateCode =
    getGstinStateCode(identity.gstin ?? '') ??
    readStateCode(cells.billingState || cells.state);
  return {...identity, stateCode};
}

function planInvoice(context, group, {lookups, defaultStateCode}) {
  const {documentsByNumber, directory, series} = lookups;
  const {invoice, skipReason, usedNumber = ''} = readInvoiceRow(group, lookups);
  if (!invoice) {
    series.reserveNumber(usedNumber);
    return skipRow(skipReason);
  }
  const cells = clearPlaceholders(group.cells);
  const identity = readIdentity(cells);
  const {number, balance} = invoice;
  const summary = {number, balance, name: identity.name};
  const stored = documentsByNumber.get(toNumberKey(number));
  if (stored) {
    assertSameInvoice(stored, {...invoice, identity}, directory);
    return {action: 'unchanged', ...summary};
  }

  series.assertNumberAllowed(number);
  const storedClient = directory.findClient(identity);
  const client =
    storedClient ??
    buildClient(context, readNewClient(cells, identity), defaultStateCode);
  directory.saveClient(client);
  series.reserveNumber(number);
  return {
    action: 'created',
    ...summary,
    record: {...invoice, client},
    newClient: storedClient ? null : client,
  };
}

export async function planInvoices(context, table, {defaultStateCode}) {
  const lookups = await loadLookups(context, table);
  const outcomes = await planRows(groupInvoiceRows(table.rows), group =>
    planInvoice(context, group, {lookups, defaultStateCode}),
  );
  const newClients = _.compact(_.map(outcomes, 'newClient'));
  const openings = lookups.series.listOpenings();
  return {
    outcomes,
    newClients,
    openings,
    organisation: lookups.organisation,
    totals: {
      receivablesTotal: sumMoneyBy(_.filter(outcomes, 'balance'), 'balance'),
      clientsCreated: newClients.length,
      nextNumbers: _.map(openings, 'nextNumber'),
    },
  };
}

const buildHistoryEvent = (context, {id, balance}) =>
  buildRecord(context, {
    recordId: id,
    action: 'imported',
    details: {balance},
    memberId: context.member.id,
    createdAt: context.now,
  });

export async function saveInvoices(context, plan) {
  const {store, orgId} = context;
  await store.imports.saveClients(plan.newClients);
  // Built in batches, because a whole document is many times larger than its row.
  for (const records of _.chunk(listRecords(plan.outcomes), BATCH_SIZE)) {
    const invoices = records.map(record =>
      buildInvoice(context, plan.organisation, record),
    );
    await store.imports.insertInvoices(invoices);
    await postOpeningPayments(context, invoices);
    await store.imports.insertHistory(
      invoices.map(invoice => buildHistoryEvent(context, invoice)),
    );
  }
  for (const {financialYear, nextSequence} of plan.openings) {
    await store.counters.saveNextSequence({
      orgId,
      type: 'invoice',
      financialYear,
      nextSequence,
    });
  }
  for (const resource of ['documents', 'clients', 'organisation']) {
    announceChange(context, resource, FINANCE_TEAM);
  }
}
