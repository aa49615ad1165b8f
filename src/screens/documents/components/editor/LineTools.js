import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';

export const LineTools = memo(
  ({lineKey, isFirst, isLast, isBlank, removalMessage, actions}) => {
    const {t} = useTranslation();
    const dialogs = useDialogs();

    const confirmRemoval = () =>
      dialogs.confirm({
        title: t('documents.lines.removeTitle'),
        message: removalMessage,
        confirmLabel: t('common.remove'),
        isDestructive: true,
      });

    async function removeLine() {
      if (isBlank || (await confirmRemoval())) {
        actions.removeLine(lineKey);
      }
    }

    return (
      <View style={styles.tools}>
        <IconButton
          icon={Trash}
          color="textSecondary"
          label={t('documents.lines.remove')}
          onPress={removeLine}
        />
        <IconButton
          icon={ArrowUp}
          color="textSecondary"
          label={t('documents.lines.moveUp')}
          isDisabled={isFirst}
          onPress={() => actions.moveLine(lineKey, -1)}
        />
        <IconButton
          icon={ArrowDown}
          color="textSecondary"
          label={t('documents.lines.moveDown')}
          isDisabled={isLast}
          onPress={() => actions.moveLine(lineKey, 1)}
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  // The touch target overhangs, so the first icon aligns with the fields.
  tools: {flexDirection: 'row', marginLeft: -spacing.md},
});
