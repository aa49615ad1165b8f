import {isReverseCharge, listTaxOptions} from '@kaambahi/domain/gst/supply';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eye from 'lucide-react-native/icons/eye';
import Repeat from 'lucide-react-native/icons/repeat';
import Share2 from 'lucide-react-native/icons/share-2';
import {useDialogs} from '~context/DialogContext';
import {useFormGetter} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useOrganisation} from '../useSession';

/** Returns the header action that opens the editor's menu. The enclosing form is from useDocumentForm. */
export function useEditorMenu(type) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const getForm = useFormGetter();
  const organisation = useOrganisation();

  function offersReverseCharge() {
    const {client, totals} = getForm();
    return (
      client &&
      !isReverseCharge(totals) &&
      listTaxOptions({organisation, client}).includes('reverse_charge')
    );
  }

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
        offersReverseCharge() && {
          icon: ArrowLeftRight,
          label: t('supplies.reverseCharge.action'),
          description: t('supplies.reverseCharge.description'),
          onPress: () => getForm().setValue('taxOption', 'reverse_charge'),
        },
      ],
    });

  return {
    icon: EllipsisVertical,
    label: t('common.moreActions'),
    onPress: openMenu,
  };
}
