import {
  getProformaReference,
  toProforma,
} from '@kaambahi/domain/documents/proforma';
import {assertReadyToIssue} from '@kaambahi/domain/documents/status';
import Mail from 'lucide-react-native/icons/mail';
import Share2 from 'lucide-react-native/icons/share-2';
import Wallet from 'lucide-react-native/icons/wallet';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useShareDocument} from '~hooks/documents/useDocumentPdf';
import {useOrganisation} from '~hooks/useSession';

/** Returns a function that opens the proforma actions of `draft`. Those that need a sheet call `openSheet(name)`. */
export function useProformaMenu(draft, openSheet) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const organisation = useOrganisation();
  const shareDocument = useShareDocument();

  function openPaymentSheet() {
    assertReadyToIssue(draft, organisation);
    openSheet('payment');
  }

  return () =>
    dialogs.chooseAction({
      title: t('proforma.title', {reference: getProformaReference(draft)}),
      message: t('proforma.message'),
      actions: [
        {
          label: t('proforma.share'),
          icon: Share2,
          onPress: () => shareDocument(toProforma(draft)),
        },
        {
          label: t('proforma.email'),
          icon: Mail,
          onPress: () => openSheet('email'),
        },
        {
          label: t('proforma.paid.action'),
          description: t('proforma.paid.description'),
          icon: Wallet,
          onPress: openPaymentSheet,
        },
      ],
    });
}
