import {MAX_ATTACHMENT_COUNT} from '@kaambahi/domain/limits';
import _ from 'lodash';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import {useLayoutEffect, useRef} from 'react';
import {useDevice} from '~context/DeviceContext';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useIsOnline} from '../data/useIsOnline';
import {useOfferPhotoAccess} from './useOfferPhotoAccess';

const SOURCES = [
  {name: 'camera', icon: Camera, pickerName: 'takePhoto'},
  {name: 'library', icon: Images, pickerName: 'pickPhotos'},
  {name: 'pdf', icon: FileText, pickerName: 'pickPdf'},
];

/** Returns a function that asks for a source, and resolves to the files picked there. */
function usePickFiles() {
  const {t} = useTranslation();
  const {pickers} = useDevice();
  const dialogs = useDialogs();
  const offerPhotoAccess = useOfferPhotoAccess();

  return async function pickFiles(maxCount) {
    const pickerName = await dialogs.chooseAction({
      title: t('attachments.title'),
      actions: SOURCES.map(source => ({
        label: t(`attachments.sources.${source.name}`),
        icon: source.icon,
        value: source.pickerName,
      })),
    });
    if (!pickerName) {
      return [];
    }
    const {status, files = []} = await pickers[pickerName]({maxCount});
    if (status === 'denied') {
      await offerPhotoAccess(t('attachments.photoAccess'));
    }
    if (status === 'unavailable') {
      dialogs.showToast({message: t('attachments.noCamera'), tone: 'warning'});
    }
    return files;
  };
}

/**
 * Edits `attachments`, a value for `attachmentsField`. A picked file joins it as
 * `{name, contentType, file}`, which AttachmentStrip uploads and replaces.
 */
export function useAttachmentEditor(attachments, onChange) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const isOnline = useIsOnline();
  const pickFiles = usePickFiles();
  // Two uploads can finish before the first one's change has rendered.
  const latestRef = useRef(attachments);

  useLayoutEffect(() => {
    latestRef.current = attachments;
  }, [attachments]);

  function updateAttachments(getNext) {
    latestRef.current = getNext(latestRef.current);
    onChange(latestRef.current);
  }

  const showWarning = key =>
    dialogs.showToast({
      message: t(key, {count: MAX_ATTACHMENT_COUNT}),
      tone: 'warning',
    });

  async function addFiles() {
    const freeCount = MAX_ATTACHMENT_COUNT - attachments.length;
    if (!isOnline || freeCount === 0) {
      showWarning(isOnline ? 'attachments.tooMany' : 'attachments.offline');
      return;
    }
    const files = await pickFiles(freeCount);
    // Android's older photo picker takes no limit.
    if (files.length > freeCount) {
      showWarning('attachments.tooMany');
    }
    const uploads = _.take(files, freeCount).map(file => ({
      name: file.name,
      contentType: file.type,
      file,
    }));
    updateAttachments(current => [...current, ...uploads]);
  }

  return {
    attachments,
    addFiles,
    removeAttachment: attachment =>
      updateAttachments(current => _.reject(current, attachment)),
    completeUpload: (upload, attachment) =>
      updateAttachments(current =>
        current.map(other => (_.isEqual(other, upload) ? attachment : other)),
      ),
  };
}
