import {isDraft} from '@kaambahi/domain/documents/status';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Trash from 'lucide-react-native/icons/trash';
import {Page} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useDeleteDraft} from '~hooks/documents/useDeleteDraft';
import {useEditCopy} from '~hooks/documents/useEditCopy';

/** The frame of a document's screen. Its menu has Duplicate, `menuActions`, and Delete for a draft. */
export const DocumentPage = ({
  typeName,
  document,
  menuActions = [],
  ...pageProps
}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const confirmAndDelete = useDeleteDraft();
  const editCopy = useEditCopy();

  if (!document) {
    return <Page isCompact title={typeName} request={pageProps.request} />;
  }
  const {id, type, number, clientName, isImported} = document;
  const title = number ?? t(`documents.types.${type}.draft`);
  const actions = [
    !isImported &&
      type !== 'credit_note' && {
        label: t('documents.actions.duplicate'),
        icon: Copy,
        onPress: () => editCopy(id),
      },
    ...menuActions,
    isDraft(document) && {
      label: t('documents.actions.deleteDraft'),
      icon: Trash,
      isDestructive: true,
      onPress: () => confirmAndDelete(id),
    },
  ];
  const menuAction = {
    icon: EllipsisVertical,
    label: t('common.moreActions'),
    onPress: () => dialogs.chooseAction({title, actions}),
  };

  return (
    <Page
      isCompact
      title={title}
      subtitle={clientName}
      actions={[actions.some(Boolean) && menuAction]}
      {...pageProps}
    />
  );
};
