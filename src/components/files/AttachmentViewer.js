import {isImageType} from '@kaambahi/domain/media';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDevice} from '~context/DeviceContext';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';
import {IconButton} from '../buttons/IconButton';
import {HeaderTitle} from '../frame/HeaderTitle';
import {RequestState} from '../frame/RequestState';
import {Overlay} from '../overlays/Overlay';
import {ToastSlot} from '../overlays/ToastSlot';
import {useMediaBytes} from './useMediaBytes';
import {ImageViewer, PdfViewer} from './viewers';

/** Covers the screen with a picture or a PDF. It is an overlay, so that a sheet can open it too. */
export const AttachmentViewer = ({attachment, onClose}) => {
  const {url, name, contentType} = attachment;
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {files, share} = useDevice();
  const insets = useSafeAreaInsets();
  const {bytes, request} = useMediaBytes(url);
  const Viewer = isImageType(contentType) ? ImageViewer : PdfViewer;

  async function shareAttachment() {
    const file = await files.writeFile({name, type: contentType, bytes});
    await share.shareFile(file, {title: name});
  }

  return (
    <Overlay placement="center" label={name} onClose={onClose}>
      <View style={{backgroundColor: colors.header, paddingTop: insets.top}}>
        <View style={styles.bar}>
          <IconButton
            icon={X}
            color="onHeader"
            label={t('common.close')}
            onPress={onClose}
          />
          <View style={styles.fill}>
            <HeaderTitle isCompact title={name} buttonCount={2} />
          </View>
          <IconButton
            icon={Share2}
            color="onHeader"
            label={t('common.share')}
            isDisabled={!bytes}
            onPress={shareAttachment}
          />
        </View>
      </View>
      <View
        style={[
          styles.fill,
          {backgroundColor: colors.background, paddingBottom: insets.bottom},
        ]}>
        {bytes ? <Viewer bytes={bytes} /> : <RequestState request={request} />}
        <ToastSlot />
      </View>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
