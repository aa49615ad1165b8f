import {isIndianBusiness} from '@kaambahi/domain/clients';
import {
  formatMoney,
  isPositive,
  negateMoney,
  sumMoneyBy,
} from '@kaambahi/domain/money';
import {sumUncovered} from '@kaambahi/domain/reminders/invoices';

export function formatReminderSubject(invoices, organisation) {
  const topic =
    invoices.length === 1
      ? `invoice ${invoices[0].number}`
      : `${invoices.length} invoices`;
  return `Payment reminder: ${topic} from ${organisation.name}`;
}

export const formatBalance = invoices =>
  formatMoney(sumMoneyBy(invoices, 'balance'), invoices[0].currency);

/** Asks only for what the client's money on account and credit do not cover. */
export function listAmountFacts(invoices, label) {
  const [{currency}] = invoices;
  const covered = sumMoneyBy(invoices, 'coveredAmount');
  const dueFact = [label, formatMoney(sumUncovered(invoices), currency)];
  return isPositive(covered)
    ? [
        ['Unpaid', formatBalance(invoices)],
        [
          'Already on your account',
          formatMoney(negateMoney(covered), currency),
        ],
        dueFact,
      ]
    : [dueFact];
}

/** States the limit of section 15 of the MSMED Act, or returns null. The Act's interest is never quoted. */
export const formatEnterpriseNote = ({isMicroOrSmall, udyamNumber}, client) =>
  isMicroOrSmall && isIndianBusiness(client)
    ? `For your records, we are registered as a micro or small enterprise (${udyamNumber}). Section 15 of the MSMED Act, 2006 requires payment by the agreed date, and at the latest within 45 days of accepting the goods or services.`
    : null;
