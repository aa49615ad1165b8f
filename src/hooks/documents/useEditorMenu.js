import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eye from 'lucide-react-native/icons/eye';
import Repeat from 'lucide-react-native/icons/repeat';
import Share2 from 'lucide-react-native/icons/share-2';
import {useDialogs} from '~context/DialogContext';
import {useFormGetter} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';

/** Returns the header action that opens the editor's menu. The enclosing form is from useDocumentForm. */
export function useEditorMenu(type) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const getForm = useFormGetter();

  const openMenu = () =>
    dialogs.chooseAction({
      title: t(`documents.types.${type}.draft`),
      message: t('documents.editor.menuMessage'),
      actions: [
        {
          icon: Eye,
          label: t('documents.actions.preview'),
          onPress: () => getForm().submit('preview'),
        },
        {
          icon: Share2,
          label: t('common.share'),
          onPress: () => getForm().submit('share'),
        },
        type === 'invoice' && {
          icon: Repeat,
          label: t('recurring.make'),
          onPress: () => getForm().submit('recurring'),
        },
      ],
    });

  return {
    icon: EllipsisVertical,
    label: t('common.moreActions'),
    onPress: openMenu,
  };
}
