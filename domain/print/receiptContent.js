import _ from 'lodash';
import {formatDate} from '../dateFormats.js';
import {formatState} from '../gst/states.js';
import {isReverseCharge} from '../gst/supply.js';
import {isPositive, subtractMoney, sumMoneyBy, ZERO} from '../money.js';
import {METHOD_PHRASES} from './formats.js';
import {isTaxed} from './titles.js';

const isTaxedVoucher = voucher => Boolean(voucher) && isTaxed(voucher);

const getAdvanceLabel = ({description}) =>
  _.compact(['Advance for services', description]).join(': ');

const formatReverseCharge = voucher =>
  isReverseCharge(voucher) ? 'Yes' : 'No';

const formatMethod = ({method}) => _.upperFirst(METHOD_PHRASES[method]);

/** Lists what the money was for. An advance is shown whole, as its voucher froze it. */
function listReceiptRows({amount, voucher, items}) {
  const rows = _.sortBy(items, 'invoiceNumber')
    .filter(({voidKind}) => !voidKind || voidKind === 'source')
    .map(({invoiceNumber, advanceUse, ...payment}) => ({
      label: `Invoice ${invoiceNumber}`,
      amount: subtractMoney(payment.amount, advanceUse?.cash ?? ZERO),
      tds: advanceUse ? ZERO : payment.tds,
    }));
  if (voucher) {
    rows.push({
      label: getAdvanceLabel(voucher),
      amount: voucher.cash,
      tds: voucher.tds,
    });
  }
  const excess = subtractMoney(amount, sumMoneyBy(rows, 'amount'));
  return [...rows, {label: 'On account', amount: excess, tds: ZERO}].filter(
    row => isPositive(row.amount),
  );
}

/** Returns what a receipt prints, with the particulars of CGST rule 50 for an advance. */
export function buildReceiptContent(receipt) {
  const {voucher} = receipt;
  return {
    record: receipt,
    partyLabel: 'Received from',
    amountLabel: 'Received',
    facts: [
      ['Date', formatDate(receipt.date)],
      ['Paid', formatMethod(receipt)],
      [
        'Place of supply',
        isTaxedVoucher(voucher) && formatState(voucher.placeOfSupply),
      ],
      [
        'Reverse charge',
        isTaxedVoucher(voucher) && formatReverseCharge(voucher),
      ],
    ],
    rows: listReceiptRows(receipt),
    tax: isTaxedVoucher(voucher) ? voucher : null,
  };
}

/** Returns what a refund voucher prints (CGST rule 51). */
export function buildRefundContent(receipt, refund) {
  const {voucher} = receipt;
  const {advanceUse} = refund;
  const rows = [
    {label: getAdvanceLabel(voucher), amount: advanceUse.cash},
    {
      label: 'On account',
      amount: subtractMoney(refund.amount, advanceUse.cash),
    },
  ];
  return {
    record: refund,
    partyLabel: 'Refunded to',
    amountLabel: 'Refunded',
    facts: [
      ['Date', formatDate(refund.date)],
      ['Receipt voucher', receipt.voucherNumber],
      ['Voucher date', formatDate(receipt.date)],
      ['Paid', formatMethod(refund)],
      ['Reverse charge', isTaxed(voucher) && formatReverseCharge(voucher)],
    ],
    rows: rows
      .filter(row => isPositive(row.amount))
      .map(row => ({...row, tds: ZERO})),
    tax: isTaxed(voucher) ? {...voucher, ...advanceUse} : null,
  };
}
