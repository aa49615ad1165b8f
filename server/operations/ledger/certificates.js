import {assertReceiptStanding} from '@kaambahi/domain/ledger/onAccount';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {recordHistory} from '../history.js';
import {lockLedgerRecord} from './locks.js';
import {publishLedgerChange} from './posting.js';
import {getReceipt} from './reading.js';

/** Stores the number of the bank's remittance certificate, which may come weeks after the money. */
export async function saveCertificate(
  context,
  {id, certificateNumber, expectedNumber},
) {
  const receipt = await lockLedgerRecord(context, getReceipt, id);
  assertReceiptStanding(receipt);
  if (certificateNumber !== receipt.certificateNumber) {
    if (
      expectedNumber !== undefined &&
      expectedNumber !== receipt.certificateNumber
    ) {
      throw new Refusal('certificate_changed');
    }
    await context.store.receipts.updateState({...receipt, certificateNumber});
    await recordHistory(
      context,
      id,
      certificateNumber ? 'certificate_added' : 'certificate_removed',
      {number: certificateNumber ?? receipt.certificateNumber},
    );
    publishLedgerChange(context);
  }
  return {...receipt, certificateNumber};
}
