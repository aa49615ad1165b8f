import _ from 'lodash';
import {isInFiledReturn} from '@kaambahi/domain/gst/advanceEvents';
import {isStanding} from '@kaambahi/domain/ledger/allocations';
import {formatMoney} from '@kaambahi/domain/money';
import {Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useFiledMonths} from '~hooks/gstReturns/useGstReturns';

function getTextContext(receipt, filedMonths) {
  if (isInFiledReturn(receipt, filedMonths)) {
    return 'filed';
  }
  return receipt.voucherNumber ? 'advance' : undefined;
}

/** Says what saving a correction of `receipt` does, or what prevents it. */
export const CorrectionNotice = ({receipt}) => {
  const {t} = useTranslation();
  const context = getTextContext(receipt, useFiledMonths());

  if (_.some(receipt.refunds, isStanding)) {
    return <Notice tone="warning" message={t('receipts.correct.refunded')} />;
  }
  return (
    <Notice
      tone={context === 'filed' ? 'warning' : undefined}
      message={t('receipts.correct.message', {
        context,
        amount: formatMoney(receipt.amount, receipt.currency),
        number: receipt.voucherNumber,
      })}
    />
  );
};
