import {formatMoney} from '@kaambahi/domain/money';
import {useShareLink} from '../useShareLink';
import {usePaymentLinkActions} from './usePaymentLinks';

export function useSharePaymentLink({id, number, balance, currency}) {
  const {getOrCreateLink} = usePaymentLinkActions();
  return useShareLink('paymentLinks.share', () => getOrCreateLink(id), {
    number,
    amount: formatMoney(balance, currency),
  });
}
