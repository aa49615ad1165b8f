import {isDraft} from '@kaambahi/domain/documents/status';
import {canEmailDocument} from '@kaambahi/domain/emails';
import {useNavigation} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useDocumentActions} from '~hooks/documents/useDocuments';
import {EmailSheet} from '~screens/emails/components/EmailSheet';
import {useEditCopy} from '~hooks/documents/useEditCopy';

/** The frame of a document's screen. Its menu has E-mail, Duplicate, `menuActions`, and Delete for a draft. */
export const DocumentPage = ({
  typeName,
  document,
  menuActions = [],
  children,
  ...pageProps
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const {deleteDraft} = useDocumentActions();
  const editCopy = useEditCopy();
  const [isEmailOpen, setIsEmailOpen] = useState(false);
  const title = document
    ? (document.number ?? t(`documents.types.${document.type}.draft`))
    : typeName;

  async function confirmAndDelete() {
    const isConfirmed = await dialogs.confirm({
      title: t('documents.actions.deleteTitle'),
      message: t('documents.actions.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // Leaves first, so that this screen does not refetch a deleted draft.
      navigation.goBack();
      await deleteDraft(document.id);
      dialogs.showToast({message: t('documents.actions.deleted')});
    }
  }

  const openMenu = () =>
    dialogs.chooseAction({
      title,
      actions: [
        canEmailDocument(document) && {
          label: t('emails.action'),
          icon: Mail,
          onPress: () => setIsEmailOpen(true),
        },
        !document.isImported &&
          document.type !== 'credit_note' && {
            label: t('documents.actions.duplicate'),
            icon: Copy,
            onPress: () => editCopy(document.id),
          },
        ...menuActions,
        isDraft(document) && {
          label: t('documents.actions.deleteDraft'),
          icon: Trash,
          isDestructive: true,
          onPress: confirmAndDelete,
        },
      ],
    });

  return (
    <Page
      isCompact
      title={title}
      subtitle={document?.clientName}
      actions={[
        document && {
          icon: EllipsisVertical,
          label: t('common.moreActions'),
          onPress: openMenu,
        },
      ]}
      {...pageProps}>
      {children}
      {isEmailOpen && (
        <EmailSheet
          document={document}
          clientId={document.clientId}
          onClose={() => setIsEmailOpen(false)}
        />
      )}
    </Page>
  );
};
