import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDialogs} from '~context/DialogContext';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {useActions} from '~hooks/data/useActions';
import {useErrorMessage} from '~hooks/useErrorMessage';
import {mediaActions} from '~redux/actions/mediaActions';
import {radii, sizes, spacing} from '~theme';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../content/AppText';
import {Icon} from '../content/Icon';
import {ProgressBar} from '../content/ProgressBar';
import {Thumbnail} from './Thumbnail';

// The file itself is at fault, so a retry would be refused too.
const FINAL_STATUSES = [413, 422];

/** Uploads `upload.file` while it is mounted. */
export const UploadTile = ({upload, onUploaded, onRefused}) => {
  const {name, file} = upload;
  const {t} = useTranslation();
  const {tones} = useTheme();
  const dialogs = useDialogs();
  const getErrorMessage = useErrorMessage();
  const {uploadFile} = useActions(mediaActions);
  const [fraction, setFraction] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const handleSuccess = useEffectEvent(onUploaded);
  const handleFailure = useEffectEvent(error => {
    dialogs.showToast({
      message: t('attachments.failed', {name, reason: getErrorMessage(error)}),
      tone: 'danger',
    });
    setFraction(0);
    setHasFailed(true);
    if (FINAL_STATUSES.includes(error.status)) {
      onRefused();
    }
  });

  useEffect(() => {
    if (hasFailed) {
      return undefined;
    }
    const controller = new AbortController();
    uploadFile(file, {
      signal: controller.signal,
      onUploadProgress: ({progress}) => setFraction(progress),
    }).then(
      attachment => handleSuccess(attachment),
      error => !controller.signal.aborted && handleFailure(error),
    );
    return () => controller.abort();
  }, [file, hasFailed, uploadFile]);

  return hasFailed ? (
    <Touchable
      aria-label={t('attachments.retryLabel', {name})}
      onPress={() => setHasFailed(false)}>
      <Thumbnail attachment={upload} />
      <View
        style={[
          styles.status,
          styles.retry,
          {backgroundColor: tones.danger.tint},
        ]}>
        <Icon icon={RotateCw} tone="danger" size={sizes.iconSmall} />
        <AppText variant="captionMedium" tone="danger" allowFontScaling={false}>
          {t('attachments.retry')}
        </AppText>
      </View>
    </Touchable>
  ) : (
    <View>
      <Thumbnail attachment={upload} />
      <View style={styles.status}>
        <ProgressBar
          fraction={fraction}
          label={t('attachments.uploading', {name})}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  status: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    left: spacing.xs,
  },
  retry: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.sm,
  },
});
