import {MAX_NAME_LENGTH} from '@kaambahi/domain/limits';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import {useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {BottomSheet, EmptyState, IconButton, TextBox} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useConfirmDiscard} from '~hooks/forms/useConfirmDiscard';
import {useChecklistActions} from '~hooks/tasks/useChecklist';
import {useAsyncPress} from '~hooks/useAsyncPress';
import {spacing} from '~theme';
import {ChecklistRow} from './ChecklistRow';

/** Adds one item after another, with the keyboard open throughout. */
export const AddItemsSheet = ({taskId, checklist, onClose}) => {
  const {t} = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const {addItem} = useChecklistActions();
  const scrollRef = useRef(null);
  const [text, setText] = useState('');
  const title = text.trim();

  const {handlePress: saveItem} = useAsyncPress(async () => {
    await addItem(taskId, title);
    // Text typed while the item was being saved stays in the box.
    setText(current => current.replace(text, ''));
  });

  async function requestClose() {
    if (!title || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <BottomSheet
      title={t('tasks.checklist.title')}
      isScrollable={false}
      onClose={requestClose}
      footer={
        <View style={styles.row}>
          <View style={styles.box}>
            <TextBox
              autoFocus
              aria-label={t('tasks.checklist.newItem')}
              placeholder={t('tasks.checklist.newItem')}
              maxLength={MAX_NAME_LENGTH}
              enterKeyHint="next"
              submitBehavior="submit"
              value={text}
              onChange={setText}
              onSubmitEditing={title ? saveItem : onClose}
            />
          </View>
          <IconButton
            isMain
            icon={Plus}
            label={t('tasks.checklist.addItem')}
            isDisabled={!title}
            onPress={saveItem}
          />
        </View>
      }>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="always"
        onContentSizeChange={() => scrollRef.current.scrollToEnd()}>
        {checklist.map(item => (
          <ChecklistRow isEditable key={item.id} item={item} />
        ))}
        {checklist.length === 0 && (
          <EmptyState
            isCompact
            icon={ListChecks}
            message={t('tasks.checklist.empty')}
          />
        )}
      </ScrollView>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  box: {flex: 1},
});
