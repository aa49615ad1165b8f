import {formatMoney} from '@kaambahi/domain/money';
import {useDevice} from '~context/DeviceContext';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useErrorMessage} from '../useErrorMessage';
import {useOrganisation} from '../useSession';
import {usePaymentLinkActions} from './usePaymentLinks';

/** Returns a function that opens the share sheet with the link of `invoice`, or says why it cannot. */
export function useSharePaymentLink(invoice) {
  const {t} = useTranslation();
  const {share} = useDevice();
  const dialogs = useDialogs();
  const organisation = useOrganisation();
  const getErrorMessage = useErrorMessage();
  const {getOrCreateLink} = usePaymentLinkActions();

  return async function sharePaymentLink() {
    try {
      const {url} = await getOrCreateLink(invoice.id);
      await share.shareText({
        title: t('paymentLinks.share.title', {number: invoice.number}),
        message: t('paymentLinks.share.message', {
          number: invoice.number,
          seller: organisation.name,
          amount: formatMoney(invoice.balance, invoice.currency),
          url,
        }),
      });
    } catch (error) {
      dialogs.alert({
        title: t('paymentLinks.share.failed'),
        message: getErrorMessage(error),
      });
    }
  };
}
