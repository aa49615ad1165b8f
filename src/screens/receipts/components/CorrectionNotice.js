import _ from 'lodash';
import {isDateClosed} from '@kaambahi/domain/accounting/closing';
import {formatMonth} from '@kaambahi/domain/dateFormats';
import {isInLockedReturn} from '@kaambahi/domain/gst/advanceEvents';
import {isStanding} from '@kaambahi/domain/ledger/allocations';
import {formatMoney} from '@kaambahi/domain/money';
import {Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {usePeriodLocks} from '~hooks/gstReturns/useGstReturns';

function getTextContext(receipt, locks) {
  if (isDateClosed(locks, receipt.date)) {
    return receipt.voucherNumber ? 'closedAdvance' : 'closed';
  }
  if (isInLockedReturn(receipt, locks)) {
    return 'filed';
  }
  return receipt.voucherNumber ? 'advance' : undefined;
}

/** Says what saving a correction of `receipt` does, or what prevents it. */
export const CorrectionNotice = ({receipt}) => {
  const {t} = useTranslation();
  const context = getTextContext(receipt, usePeriodLocks());

  if (_.some(receipt.refunds, isStanding)) {
    return <Notice tone="warning" message={t('receipts.correct.refunded')} />;
  }
  return (
    <Notice
      tone={context && context !== 'advance' ? 'warning' : undefined}
      message={t('receipts.correct.message', {
        context,
        month: formatMonth(receipt.date),
        amount: formatMoney(receipt.amount, receipt.currency),
        number: receipt.voucherNumber,
      })}
    />
  );
};
