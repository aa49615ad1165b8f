import {formatMoney} from '@kaambahi/domain/money';
import {useRecordShare} from '../documents/useRecordShare';
import {useShareLink} from '../useShareLink';
import {usePaymentLinkActions} from './usePaymentLinks';

export function useSharePaymentLink(invoice) {
  const {id, number, balance, currency} = invoice;
  const {getOrCreateLink} = usePaymentLinkActions();
  const recordShare = useRecordShare();
  const shareLink = useShareLink(
    'paymentLinks.share',
    () => getOrCreateLink(id),
    {
      number,
      amount: formatMoney(balance, currency),
    },
  );

  return async function sharePaymentLink() {
    if (await shareLink()) {
      recordShare(invoice);
    }
  };
}
