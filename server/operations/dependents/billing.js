import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatRupees} from '@kaambahi/domain/money';
import {calculateRuleTotals} from '@kaambahi/domain/recurring/template';
import _ from 'lodash';

const toDependent = (id, label, amount) => ({
  id,
  name: `${label} (${formatRupees(amount)})`,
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
      rule.id,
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
  return documents.map(({id, number, date, [amountField]: amount}) =>
    toDependent(id, number ?? formatDate(date), amount),
  );
}

export async function findUnappliedReceipts({store, orgId}, filter) {
  const receipts = await store.receipts.list(orgId, {
    ...filter,
    unapplied: true,
  });
  return receipts.map(({id, date, unapplied}) =>
    toDependent(id, formatDate(date), unapplied),
  );
}

export async function findWaitingReports({store, orgId}, filter) {
  const reports = await store.paymentReports.list(orgId, {
    ...filter,
    status: 'waiting',
  });
  return reports.map(({id, reference, amount}) =>
    toDependent(id, reference, amount),
  );
}
