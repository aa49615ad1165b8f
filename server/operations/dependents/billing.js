import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatMoney} from '@kaambahi/domain/money';
import {calculateRuleTotals} from '@kaambahi/domain/recurring/template';
import _ from 'lodash';

const toDependent = ({id, currency}, label, amount) => ({
  id,
  name: `${label} (${formatMoney(amount, currency)})`,
});

/** `match` is a lodash predicate, which can look inside a rule's template. */
export async function findRules({store, orgId}, match) {
  const organisation = await store.organisations.find(orgId);
  const rules = await store.recurringRules.list(orgId, {
    ..._.pick(match, ['clientId', 'templateDocId']),
    active: true,
  });
  return _.filter(rules, match).map(rule =>
    toDependent(
      rule,
      rule.clientName,
      calculateRuleTotals(rule, organisation).total,
    ),
  );
}

export async function findDocuments(
  {store, orgId, today},
  filter,
  amountField,
) {
  const documents = await store.documents.list(orgId, filter, today);
  return documents.map(document =>
    toDependent(
      document,
      document.number ?? formatDate(document.date),
      document[amountField],
    ),
  );
}

export async function findBilledStage({store, orgId}, {id}) {
  const {stage, sourceQuoteId, status} = await store.documents.find(orgId, id);
  return stage && status !== 'cancelled'
    ? [{id: sourceQuoteId, name: `${stage.name} (${stage.quoteNumber})`}]
    : [];
}

/** `match` names a `clientId` or a `projectId`. */
export async function findOpenContracts({store, orgId}, match) {
  const quotes = _.filter(await store.contracts.listOpenQuotes(orgId), match);
  return quotes.map(({id, number}) => ({id, name: number}));
}

export async function findUnappliedReceipts({store, orgId}, filter) {
  const receipts = await store.receipts.list(orgId, {
    ...filter,
    unapplied: true,
  });
  return receipts.map(receipt =>
    toDependent(receipt, formatDate(receipt.date), receipt.unapplied),
  );
}

export async function findWaitingReports({store, orgId}, filter) {
  const reports = await store.paymentReports.list(orgId, {
    ...filter,
    status: 'waiting',
  });
  return reports.map(report =>
    toDependent(report, report.reference, report.amount),
  );
}
