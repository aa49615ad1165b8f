import {canEmailDocument} from '@kaambahi/domain/emails';
import {isPositive} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {ActionStrip} from '~components/content/ActionStrip';
import {useTranslation} from '~context/TranslationContext';
import {useShareDocument} from '~hooks/documents/useDocumentPdf';
import {useEmailActions} from '~hooks/emails/useEmails';
import {useSharePaymentLink} from '~hooks/paymentLinks/useSharePaymentLink';
import {EmailSheet} from '~screens/emails/components/EmailSheet';

/** Every way in which `document` can reach its client. */
export const SharingActions = ({document}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const shareDocument = useShareDocument();
  const sharePaymentLink = useSharePaymentLink(document);
  const {emailDocument} = useEmailActions();
  const [isEmailOpen, setIsEmailOpen] = useState(false);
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
      onPress: () => setIsEmailOpen(true),
    },
    isPositive(document.balance) && {
      icon: Link,
      label: t('paymentLinks.share.action'),
      onPress: sharePaymentLink,
    },
  ];

  return (
    <>
      {actions.some(Boolean) && <ActionStrip actions={actions} />}
      {isEmailOpen && (
        <EmailSheet
          attachment={{
            type: document.type,
            name: document.number,
            sendEmail: fields => emailDocument(document.id, fields),
          }}
          clientId={document.clientId}
          onClose={() => setIsEmailOpen(false)}
        />
      )}
    </>
  );
};
