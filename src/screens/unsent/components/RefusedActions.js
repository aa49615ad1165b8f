import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {StyleSheet, View} from 'react-native';
import {TextButton} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useCanSaveAsNew, useQueueActions} from '~hooks/queue/useQueue';
import {spacing} from '~theme';

// A running timer has no duration to edit until it is stopped.
const isEditable = ({method, record}) =>
  ['create', 'update'].includes(method) && !record.timerStartedAt;

export const RefusedActions = ({operation, onEdit}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {retryOperation, discardOperation} = useQueueActions();
  const canSaveAsNew = useCanSaveAsNew(operation);

  async function confirmDiscard() {
    const isConfirmed = await dialogs.confirm({
      title: t('unsent.discard.title'),
      message: t('unsent.discard.message'),
      confirmLabel: t('unsent.discard.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardOperation(operation.key);
    }
  }

  return (
    <View style={styles.actions}>
      {isEditable(operation) && (
        <TextButton
          label={t(canSaveAsNew ? 'unsent.saveAsNew' : 'common.edit')}
          icon={canSaveAsNew ? CopyPlus : Pencil}
          onPress={() => onEdit(operation)}
        />
      )}
      <TextButton
        label={t('unsent.retry')}
        icon={RotateCw}
        onPress={() => retryOperation(operation.key)}
      />
      <TextButton
        label={t('unsent.discard.action')}
        tone="danger"
        onPress={confirmDiscard}
        style={styles.discard}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl},
  discard: {marginLeft: 'auto'},
});
