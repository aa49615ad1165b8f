import {countProgress} from '@kaambahi/domain/projects/checklists';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, ProgressBar, Section, TextButton} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useChecklist, useChecklistActions} from '~hooks/tasks/useChecklist';
import {spacing} from '~theme';
import {AddItemsSheet} from './AddItemsSheet';
import {ChecklistItemSheet} from './ChecklistItemSheet';
import {ChecklistRow} from './ChecklistRow';
import {ItemMenuButton} from './ItemMenuButton';

const ProgressRow = ({checklist}) => {
  const {t} = useTranslation();
  const progress = countProgress(checklist);
  const fraction = progress.doneCount / progress.itemCount;

  return (
    <View style={styles.progress}>
      <View style={styles.bar}>
        <ProgressBar
          fraction={fraction}
          label={t('tasks.checklist.title')}
          tone={fraction === 1 ? 'success' : undefined}
        />
      </View>
      <AppText variant="captionMedium" color="textSecondary">
        {t('tasks.checklist.progress', progress)}
      </AppText>
    </View>
  );
};

export const ChecklistSection = ({taskId, isEditable}) => {
  const {t} = useTranslation();
  const checklist = useChecklist(taskId);
  const {updateItem} = useChecklistActions();
  const [isAdding, setIsAdding] = useState(false);
  const [editedItem, setEditedItem] = useState(null);
  const startAdding = () => setIsAdding(true);

  return (
    <>
      {checklist.length > 0 && (
        <Section
          isList
          title={t('tasks.checklist.title')}
          action={
            isEditable && {
              label: t('tasks.checklist.add'),
              onPress: startAdding,
            }
          }>
          <ProgressRow checklist={checklist} />
          {checklist.map(item => (
            <ChecklistRow key={item.id} item={item} isEditable={isEditable}>
              {isEditable && (
                <ItemMenuButton
                  item={item}
                  checklist={checklist}
                  onEdit={() => setEditedItem(item)}
                />
              )}
            </ChecklistRow>
          ))}
        </Section>
      )}
      {checklist.length === 0 && isEditable && (
        <Card isList>
          <TextButton
            icon={ListChecks}
            label={t('tasks.checklist.start')}
            onPress={startAdding}
          />
        </Card>
      )}
      {isAdding && (
        <AddItemsSheet
          taskId={taskId}
          checklist={checklist}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedItem && (
        <ChecklistItemSheet
          title={t('tasks.checklist.edit')}
          record={editedItem}
          onSave={changes => updateItem(editedItem.id, changes, {taskId})}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  bar: {flex: 1},
});
