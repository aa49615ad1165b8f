import {acceptsLateChange} from '@kaambahi/domain/documents/lateFields';
import {isDraft} from '@kaambahi/domain/documents/status';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Hash from 'lucide-react-native/icons/hash';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {Page} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useDeleteDraft} from '~hooks/documents/useDeleteDraft';
import {useEditCopy} from '~hooks/documents/useEditCopy';
import {PoNumberSheet} from './PoNumberSheet';

/** The frame of a document's screen. Its menu has Duplicate, the PO number, `menuActions`, and Delete for a draft. */
export const DocumentPage = ({
  typeName,
  document,
  menuActions = [],
  children,
  ...pageProps
}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const confirmAndDelete = useDeleteDraft();
  const editCopy = useEditCopy();
  const [isEditingPoNumber, setIsEditingPoNumber] = useState(false);

  if (!document) {
    return <Page isCompact title={typeName} request={pageProps.request} />;
  }
  const {id, type, number, clientName, isImported} = document;
  const title = number ?? t(`documents.types.${type}.draft`);
  const poLabel = t(`contracts.po.${document.poNumber ? 'change' : 'add'}`);
  const actions = [
    !isImported &&
      type !== 'credit_note' && {
        label: t('documents.actions.duplicate'),
        icon: Copy,
        onPress: () => editCopy(id),
      },
    (isDraft(document) || acceptsLateChange(document, ['poNumber'])) && {
      label: poLabel,
      icon: Hash,
      onPress: () => setIsEditingPoNumber(true),
    },
    ...menuActions,
    isDraft(document) && {
      label: t('documents.actions.deleteDraft'),
      icon: Trash,
      isDestructive: true,
      onPress: () => confirmAndDelete(document),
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
      {...pageProps}>
      {children}
      {isEditingPoNumber && (
        <PoNumberSheet
          title={poLabel}
          document={document}
          onClose={() => setIsEditingPoNumber(false)}
        />
      )}
    </Page>
  );
};
