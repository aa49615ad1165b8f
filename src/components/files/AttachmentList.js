import _ from 'lodash';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';
import {Touchable} from '../buttons/Touchable';
import {AttachmentViewer} from './AttachmentViewer';
import {Thumbnail} from './Thumbnail';

export const AttachmentTile = ({attachment}) => {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('attachments.open', {name: attachment.name})}
        onPress={() => setIsOpen(true)}>
        <Thumbnail attachment={attachment} />
      </Touchable>
      {isOpen && (
        <AttachmentViewer
          attachment={attachment}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

/** A record's files, as thumbnails that open the viewer. Renders nothing without any. */
export const AttachmentList = ({attachments}) =>
  _.isEmpty(attachments) ? null : (
    <View style={styles.list}>
      {attachments.map(attachment => (
        <AttachmentTile key={attachment.url} attachment={attachment} />
      ))}
    </View>
  );

const styles = StyleSheet.create({
  list: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
