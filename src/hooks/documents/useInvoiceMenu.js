import {isCreditable} from '@kaambahi/domain/creditNotes/credit';
import {calculateRemainder} from '@kaambahi/domain/creditNotes/totals';
import {isForeign} from '@kaambahi/domain/currencies';
import {isNotSent, isSent} from '@kaambahi/domain/documents/sending';
import {isPositive} from '@kaambahi/domain/money';
import {isAdmin} from '@kaambahi/domain/roles';
import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import Eraser from 'lucide-react-native/icons/eraser';
import FileMinus from 'lucide-react-native/icons/file-minus';
import Landmark from 'lucide-react-native/icons/landmark';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import Repeat from 'lucide-react-native/icons/repeat';
import {useTranslation} from '~context/TranslationContext';
import {useCurrentMember} from '../useSession';
import {useCancelActions} from './useCancelActions';
import {useDocumentActions} from './useDocuments';

/** Returns the invoice's menu actions. Those that need a sheet call `openSheet(name)`. */
export function useInvoiceMenu(invoice, creditNotes, openSheet) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const member = useCurrentMember();
  const {updateSendStatus} = useDocumentActions();
  const issuedNotes = _.filter(creditNotes, {status: 'issued'});
  const cancelActions = useCancelActions(invoice, issuedNotes);

  if (!invoice) {
    return [];
  }
  const invoiceId = invoice.id;
  const hasBalance = isPositive(invoice.balance);
  const canCredit =
    isCreditable(invoice) &&
    isPositive(calculateRemainder(invoice, issuedNotes).subtotal);

  return [
    isNotSent(invoice) && {
      label: t('documents.sending.markSent'),
      description: t('documents.sending.markSentHint'),
      icon: MailCheck,
      onPress: () => updateSendStatus(invoiceId, 'marked'),
    },
    isSent(invoice) &&
      invoice.status !== 'cancelled' && {
        label: t('documents.sending.markNotSent'),
        icon: MailX,
        onPress: () => updateSendStatus(invoiceId, 'not_sent'),
      },
    !invoice.isImported && {
      label: t('recurring.make'),
      icon: Repeat,
      onPress: () => navigation.navigate('RecurringSetup', {invoiceId}),
    },
    canCredit && {
      label: t('creditNotes.action'),
      description: t('creditNotes.description'),
      icon: FileMinus,
      onPress: () => navigation.navigate('NewCreditNote', {invoiceId}),
    },
    hasBalance &&
      !isForeign(invoice) && {
        label: t('payments.adjustments.tds.title'),
        description: t('payments.adjustments.tds.description'),
        icon: Landmark,
        onPress: () => openSheet('tds'),
      },
    hasBalance &&
      isAdmin(member) && {
        label: t('payments.adjustments.write_off.title'),
        description: t('payments.adjustments.write_off.description'),
        icon: Eraser,
        onPress: () => openSheet('writeOff'),
      },
    ...cancelActions,
  ];
}
