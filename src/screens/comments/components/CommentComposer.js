import {commentSchema} from '@kaambahi/domain/schemas/comments';
import {parseInput} from '@kaambahi/domain/schemas/parsing';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import _ from 'lodash';
import Paperclip from 'lucide-react-native/icons/paperclip';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AttachmentStrip, IconButton, TextBox} from '~components';
import {Footer} from '~components/frame/Footer';
import {useTranslation} from '~context/TranslationContext';
import {useAttachmentEditor} from '~hooks/attachments/useAttachmentEditor';
import {useCommentActions} from '~hooks/comments/useComments';
import {useConfirmDiscard} from '~hooks/forms/useConfirmDiscard';
import {isTextLarge, sizes, spacing} from '~theme';

export const CommentComposer = ({parentType, parentId, action, onSaved}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const {createComment} = useCommentActions();
  const [body, setBody] = useState('');
  const [attachments, setAttachments] = useState([]);
  const editor = useAttachmentEditor(attachments, setAttachments);
  const hasContent = body.trim() !== '' || attachments.length > 0;
  const placeholder = t(`comments.${parentType}.placeholder`);

  usePreventRemove(hasContent, async ({data}) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  async function saveComment() {
    await createComment(
      parseInput(commentSchema, {parentType, parentId, body, attachments}),
    );
    // Text typed while the comment was being saved stays in the box.
    setBody(current => current.replace(body, ''));
    setAttachments(current => _.difference(current, attachments));
    onSaved();
  }

  return (
    <Footer>
      <AttachmentStrip editor={editor} />
      <View style={styles.row}>
        {action && <IconButton color="primary" {...action} />}
        <View style={styles.box}>
          <TextBox
            multiline
            aria-label={placeholder}
            placeholder={
              isTextLarge() ? t(`comments.${parentType}.label`) : placeholder
            }
            value={body}
            onChange={setBody}
            style={styles.input}
            button={
              <IconButton
                icon={Paperclip}
                color="textSecondary"
                label={t('attachments.add')}
                onPress={editor.addFiles}
              />
            }
          />
        </View>
        <IconButton
          isMain
          icon={SendHorizontal}
          label={t(`comments.${parentType}.send`)}
          isDisabled={!hasContent || !_.every(attachments, 'url')}
          onPress={saveComment}
        />
      </View>
    </Footer>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  box: {flex: 1},
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: sizes.multilineInput,
    paddingRight: 0,
  },
});
