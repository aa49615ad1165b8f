import X from 'lucide-react-native/icons/x';
import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {radii, sizes, spacing} from '~theme';
import {Touchable} from '../buttons/Touchable';
import {Icon} from '../content/Icon';
import {AttachmentTile} from './AttachmentList';
import {UploadTile} from './UploadTile';

const EditableTile = ({attachment, editor}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const removeAttachment = () => editor.removeAttachment(attachment);

  return (
    <View style={styles.tile}>
      {attachment.url ? (
        <AttachmentTile attachment={attachment} />
      ) : (
        <UploadTile
          upload={attachment}
          onUploaded={uploaded => editor.completeUpload(attachment, uploaded)}
          onRefused={removeAttachment}
        />
      )}
      <Touchable
        aria-label={t('attachments.remove', {name: attachment.name})}
        onPress={removeAttachment}
        style={styles.removeButton}>
        <View style={[styles.removeBadge, {backgroundColor: colors.primary}]}>
          <Icon icon={X} color="onPrimary" size={sizes.iconSmall} />
        </View>
      </Touchable>
    </View>
  );
};

/** Shows and uploads the files of `editor`, from `useAttachmentEditor`, in one scrolling row. */
export const AttachmentStrip = ({editor}) => {
  const scrollRef = useRef(null);

  return editor.attachments.length === 0 ? null : (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current.scrollToEnd()}>
      {editor.attachments.map(attachment => (
        <EditableTile
          key={attachment.url ?? attachment.file.uri}
          attachment={attachment}
          editor={editor}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  // Android delivers no touch outside a parent's bounds, so the padding holds the button.
  tile: {
    paddingTop: spacing.sm,
    paddingRight: spacing.md,
    paddingBottom: spacing.xs,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingRight: spacing.xs,
  },
  removeBadge: {padding: spacing.xs, borderRadius: radii.round},
});
