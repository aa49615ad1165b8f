import {isForeign} from '@kaambahi/domain/currencies';
import {resolveReceivedInr} from '@kaambahi/domain/ledger/exchange';
import {
  fitReportedAllocations,
  listReportedInvoiceIds,
} from '@kaambahi/domain/ledger/reportedTransfers';
import {useState} from 'react';
import _ from 'lodash';
import {
  assertWithinDeposit,
  getLineReference,
} from '@kaambahi/domain/bank/lines';
import {subtractMoney} from '@kaambahi/domain/money';
import {useBankLineActions} from '~hooks/bankLines/useBankLines';
import {usePaymentLinkActions} from '~hooks/paymentLinks/usePaymentLinks';
import {useReceiptActions} from '~hooks/receipts/useReceipts';

/**
 * Returns what differs between money that is typed, read from a deposit `line` or
 * reported by the client: `{kind, values, invoiceIds?, saveTransfer(transfer)}`.
 */
export function useTransferOrigin({line, report, invoices}) {
  const {recordReceipt} = useReceiptActions();
  const {confirmLine} = useBankLineActions();
  const {confirmReport} = usePaymentLinkActions();
  // As opened, so that a retry after a lost response repeats the same request.
  const [depositAmount] = useState(line?.unmatchedAmount);

  function confirmDeposit(transfer) {
    const receivedInr = resolveReceivedInr(transfer);
    assertWithinDeposit(
      depositAmount,
      receivedInr,
      isForeign(transfer) ? 'receivedInr' : 'amount',
    );
    return confirmLine(line.id, {
      ..._.omit(transfer, ['amount', 'receivedInr', 'date', 'method']),
      foreignAmount: isForeign(transfer) ? transfer.amount : null,
      remainder: subtractMoney(depositAmount, receivedInr),
    });
  }

  if (line) {
    return {
      kind: 'deposit',
      values: {
        receivedInr: depositAmount,
        date: line.date,
        reference: getLineReference(line),
      },
      saveTransfer: confirmDeposit,
    };
  }
  if (report) {
    return {
      kind: 'report',
      values: {
        ..._.pick(report, ['amount', 'date', 'reference']),
        allocations: fitReportedAllocations(report, invoices),
      },
      invoiceIds: listReportedInvoiceIds(report),
      saveTransfer: transfer =>
        confirmReport(
          report.id,
          _.omit(transfer, ['clientId', 'method', 'replacesId']),
        ),
    };
  }
  return {kind: 'typed', values: {}, saveTransfer: recordReceipt};
}
