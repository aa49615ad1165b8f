import Big from 'big.js';
import _ from 'lodash';
import {z} from 'zod';
import {isForeign} from '../currencies.js';
import {
  addMoney,
  formatMoney,
  isGreater,
  isPositive,
  roundMoney,
  sumMoney,
  sumMoneyBy,
  ZERO,
} from '../money.js';
import {positiveAmountField} from '../schemas/numberFields.js';
import {requireValidFields} from '../schemas/parsing.js';
import {parseAmount} from '../schemas/payments.js';
import {receiptSchema} from '../schemas/receipts.js';
import {DEFAULT_ADVANCE_GST_RATE} from './advances.js';
import {getSettledAmount, isStanding} from './allocations.js';
import {spreadAmount} from './allocator.js';
import {calculateUnallocated} from './receipts.js';

const ON_ACCOUNT_DEFAULTS = {
  kind: '',
  gstRate: DEFAULT_ADVANCE_GST_RATE,
  taxOption: null,
  tds: '',
  description: '',
};

/** In rupees, the amount follows from what reached the bank, if that is known. */
const deriveAmount = (client, {receivedInr, chargesInr}) =>
  receivedInr &&
  !isForeign(client) && {amount: addMoney(receivedInr, chargesInr || ZERO)};

export const buildReceiptFormValues = ({client, today, ...values}) => ({
  clientId: client.id,
  currency: client.currency,
  amount: '',
  receivedInr: '',
  chargesInr: '',
  date: today,
  method: 'bank',
  reference: '',
  allocations: [],
  ..._.omitBy(values, _.isNil),
  ...deriveAmount(client, values),
  onAccount: {
    ...ON_ACCOUNT_DEFAULTS,
    placeOfSupply: client.stateCode,
    ..._.omitBy(values.onAccount, _.isNil),
  },
});

/** Negative while the invoices take more than the amount typed. */
export const getUnallocatedValue = ({amount, allocations}) =>
  calculateUnallocated({amount: parseAmount(amount) ?? ZERO, allocations});

/** Drops the values of fields that the form is not showing. */
function omitHiddenValues(formValues) {
  const values = isForeign(formValues)
    ? formValues
    : {...formValues, receivedInr: null};
  const {onAccount} = values;
  if (!isPositive(getUnallocatedValue(values))) {
    return {...values, onAccount: null};
  }
  return onAccount.kind === 'advance'
    ? values
    : {...values, onAccount: {kind: onAccount.kind}};
}

export const receiptFormSchema = z.preprocess(
  omitHiddenValues,
  z
    .object({...receiptSchema.shape, amount: positiveAmountField})
    .refine(values => !isGreater(ZERO, calculateUnallocated(values)), {
      ...requireValidFields('amount', 'allocations'),
      path: ['amount'],
      error: ({input}) =>
        `The invoices add up to ${formatMoney(sumMoneyBy(input.allocations, 'amount'), input.currency)}, which is more than the amount received.`,
    }),
);

/** Returns the percentage of the taxable value that `shares` of `invoicesById` bore as TDS, or null for none. */
function inferTdsRate(shares, invoicesById) {
  const tds = sumMoneyBy(shares, 'tds');
  const taxable = sumMoney(
    shares.map(share => {
      const {subtotal, total} = invoicesById[share.invoiceId];
      return Big(getSettledAmount(share)).times(subtotal).div(total);
    }),
  );
  return isPositive(tds) ? roundMoney(Big(tds).times(100).div(taxable)) : null;
}

function toOnAccountValues({voucher, unapplied}) {
  if (voucher) {
    return {
      kind: 'advance',
      ..._.pick(voucher, [
        'gstRate',
        'placeOfSupply',
        'taxOption',
        'tds',
        'description',
      ]),
    };
  }
  return isPositive(unapplied) ? {kind: 'excess'} : null;
}

/** Returns the values with which a form starts to correct `receipt`. An advance's uses are left to apply again. */
export function toCorrectionValues(receipt) {
  const {method, items} = receipt;
  const payments = _.reject(items.filter(isStanding), 'advanceUse');
  return {
    ..._.pick(receipt, ['amount', 'receivedInr', 'date', 'reference']),
    chargesInr: isPositive(receipt.chargesInr) ? receipt.chargesInr : '',
    method: method === 'link' ? 'bank' : method,
    allocations: _.map(
      _.groupBy(_.sortBy(payments, 'invoiceNumber'), 'invoiceId'),
      (shares, invoiceId) => ({
        invoiceId,
        amount: sumMoneyBy(shares, 'amount'),
        tds: sumMoneyBy(shares, 'tds'),
      }),
    ),
    onAccount: toOnAccountValues(receipt),
  };
}

/**
 * Spreads `amount` over the `invoices` that `allocations` already pay, at their rate
 * of TDS. With none, it takes all of them in order, at the client's usual `tdsRate`.
 */
export function respreadAmount(amount, {invoices, allocations, tdsRate}) {
  const invoicesById = _.keyBy(invoices, 'id');
  const shares = allocations.filter(({invoiceId}) => invoiceId in invoicesById);
  return shares.length > 0
    ? spreadAmount(
        amount,
        shares.map(({invoiceId}) => invoicesById[invoiceId]),
        inferTdsRate(shares, invoicesById),
      )
    : spreadAmount(amount, invoices, tdsRate);
}
