import {toBase64} from '@exodus/bytes/base64.js';
import {formatFileSize, isImageType} from '@kaambahi/domain/media';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import {memo} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {radii, sizes, spacing} from '~theme';
import {AppText} from '../content/AppText';
import {Icon} from '../content/Icon';
import {useMediaBytes} from './useMediaBytes';

const Picture = ({uri}) => (
  <Image aria-hidden source={{uri}} style={styles.square} />
);

const StoredPicture = memo(({url}) => {
  const {bytes} = useMediaBytes(`${url}/thumbnail`);
  return bytes ? (
    <Picture uri={`data:image/jpeg;base64,${toBase64(bytes)}`} />
  ) : (
    <View style={[styles.square, styles.centered]}>
      <Icon icon={ImageIcon} size={sizes.iconLarge} />
    </View>
  );
});

// A file has no `size` while it uploads, and its status then takes the lower lines.
const PdfSummary = ({name, size}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.summary}>
      <Icon icon={FileText} size={sizes.iconLarge} tone="danger" />
      <View style={styles.texts}>
        <AppText variant="captionMedium" numberOfLines={size ? 2 : 1}>
          {name}
        </AppText>
        {size ? (
          <AppText variant="caption" color="textSecondary">
            {t('attachments.pdfSize', {size: formatFileSize(size)})}
          </AppText>
        ) : null}
      </View>
    </View>
  );
};

const ThumbnailContent = ({url, name, contentType, size, file}) => {
  if (!isImageType(contentType)) {
    return <PdfSummary name={name} size={size} />;
  }
  return file ? <Picture uri={file.uri} /> : <StoredPicture url={url} />;
};

/** A small picture, or a PDF's name, for a stored attachment or a picked file. */
export const Thumbnail = ({attachment}) => {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.frame,
        {backgroundColor: colors.background, borderColor: colors.hairline},
      ]}>
      <ThumbnailContent {...attachment} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: sizes.border,
  },
  square: {width: sizes.thumbnail, height: sizes.thumbnail},
  centered: {alignItems: 'center', justifyContent: 'center'},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    // As wide as two pictures.
    width: 2 * (sizes.thumbnail + sizes.border) + spacing.sm,
    minHeight: sizes.thumbnail,
    padding: spacing.sm,
  },
  texts: {flex: 1},
});
