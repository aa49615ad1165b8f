import {canBeProforma, toProforma} from '@kaambahi/domain/documents/proforma';
import {canEmailDocument, formatDocumentSubject} from '@kaambahi/domain/emails';
import {isPositive} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import FileClock from 'lucide-react-native/icons/file-clock';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {ActionStrip} from '~components/content/ActionStrip';
import {useTranslation} from '~context/TranslationContext';
import {useShareQuoteLink} from '~hooks/clientPages/useClientPages';
import {useShareDocument} from '~hooks/documents/useDocumentPdf';
import {useEmailActions} from '~hooks/emails/useEmails';
import {useSharePaymentLink} from '~hooks/paymentLinks/useSharePaymentLink';
import {useOrganisation} from '~hooks/useSession';
import {EmailSheet} from '~screens/emails/components/EmailSheet';
import {ProformaPaymentSheet} from '~screens/payments/components/ProformaPaymentSheet';
import {useProformaMenu} from './useProformaMenu';

/** Every way in which `document` can reach its client. */
export const SharingActions = ({document}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const shareDocument = useShareDocument();
  const sharePaymentLink = useSharePaymentLink(document);
  const shareQuoteLink = useShareQuoteLink(document);
  const {emailDocument} = useEmailActions();
  const [sheetName, setSheetName] = useState(null);
  const openProformaMenu = useProformaMenu(document, setSheetName);
  const closeSheet = () => setSheetName(null);
  const proforma = canBeProforma(document);
  const mailedDocument = proforma ? toProforma(document) : document;
  const hasPdf = !document.isImported;

  const actions = [
    hasPdf && {
      icon: Eye,
      label: t('documents.actions.preview'),
      onPress: () => navigation.navigate('DocumentPreview', {id: document.id}),
    },
    hasPdf && {
      icon: Share2,
      label: t('common.share'),
      onPress: () => shareDocument(document),
    },
    canEmailDocument(document) && {
      icon: Mail,
      label: t('emails.action'),
      onPress: () => setSheetName('email'),
    },
    proforma && {
      icon: FileClock,
      label: t('proforma.action'),
      onPress: openProformaMenu,
    },
    isPositive(document.balance) && {
      icon: Link,
      label: t('paymentLinks.share.action'),
      onPress: sharePaymentLink,
    },
    document.status === 'sent' && {
      icon: Link,
      label: t('clientPages.quote.action'),
      onPress: shareQuoteLink,
    },
  ];

  return (
    <>
      {actions.some(Boolean) && <ActionStrip actions={actions} />}
      {sheetName === 'email' && (
        <EmailSheet
          attachment={{
            type: proforma ? 'proforma' : document.type,
            name: mailedDocument.number,
            subject: formatDocumentSubject(
              mailedDocument,
              document.seller ?? organisation,
            ),
            sendEmail: fields =>
              emailDocument(document.id, {...fields, proforma}),
          }}
          clientId={document.clientId}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'payment' && (
        <ProformaPaymentSheet draft={document} onClose={closeSheet} />
      )}
    </>
  );
};
