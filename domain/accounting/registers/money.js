import _ from 'lodash';
import {isZero, negateMoney} from '../../money.js';
import {
  listSettledBills,
  MONEY_ACCOUNTS,
  sumCredits,
  sumDebits,
} from '../lines.js';

const TEXT_COLUMNS = {
  Date: row => row.date,
  Client: row => row.client.name,
  GSTIN: row => row.client.gstin,
  Voucher: row => row.number,
  Against: row => listSettledBills(row).join(', '),
  'Reverses an entry of': row => row.reversedDate,
};

const TRANSFER_COLUMNS = {
  ...TEXT_COLUMNS,
  Method: row => row.method,
  Reference: row => row.reference,
  Currency: row => row.currency,
  'Amount in currency': ({amount, reversedDate}) =>
    reversedDate ? negateMoney(amount) : amount,
};

const TDS_COLUMN = {'TDS (INR)': row => sumDebits(row, 'tds')};
const GAIN_COLUMN = {
  'Exchange gain (INR)': row => sumCredits(row, 'exchangeDifference'),
};

/** A reversal is a row with negative amounts. */
export function listMoneyRegisters({vouchers, clientsById}) {
  const selectRows = (...accounts) =>
    vouchers
      .filter(voucher => !isZero(sumDebits(voucher, ...accounts)))
      .map(voucher => ({...voucher, client: clientsById[voucher.clientId]}));
  const [receipts, refunds] = _.partition(selectRows(...MONEY_ACCOUNTS), {
    kind: 'receipt',
  });
  return [
    {
      name: 'Receipts',
      textColumns: TRANSFER_COLUMNS,
      amountColumns: {
        'Received (INR)': row => sumDebits(row, ...MONEY_ACCOUNTS),
        'Bank charges (INR)': row => sumDebits(row, 'bankCharges'),
        ...TDS_COLUMN,
        ...GAIN_COLUMN,
      },
      rows: receipts,
    },
    {
      name: 'TDS',
      textColumns: TEXT_COLUMNS,
      amountColumns: TDS_COLUMN,
      rows: selectRows('tds'),
    },
    {
      name: 'Refunds',
      isOptional: true,
      textColumns: TRANSFER_COLUMNS,
      amountColumns: {
        'Refunded (INR)': row => sumCredits(row, ...MONEY_ACCOUNTS),
        ...GAIN_COLUMN,
      },
      rows: refunds,
    },
    {
      name: 'Write-offs',
      isOptional: true,
      textColumns: _.omit(TEXT_COLUMNS, 'Voucher'),
      amountColumns: {'Written off (INR)': row => sumDebits(row, 'badDebts')},
      rows: selectRows('badDebts'),
    },
  ];
}
