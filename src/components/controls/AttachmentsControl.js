import Paperclip from 'lucide-react-native/icons/paperclip';
import {useTranslation} from '~context/TranslationContext';
import {useAttachmentEditor} from '~hooks/attachments/useAttachmentEditor';
import {Button} from '../buttons/Button';
import {AttachmentStrip} from '../files/AttachmentStrip';
import {ControlFrame} from './ControlFrame';

export const AttachmentsControl = ({value, onChange, ...frameProps}) => {
  const {t} = useTranslation();
  const editor = useAttachmentEditor(value, onChange);

  return (
    <ControlFrame {...frameProps}>
      <AttachmentStrip editor={editor} />
      <Button
        variant="secondary"
        icon={Paperclip}
        label={t('attachments.add')}
        onPress={editor.addFiles}
      />
    </ControlFrame>
  );
};
