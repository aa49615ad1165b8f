import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon, Touchable, UnsentMarker} from '~components';
import {useIsOnline} from '~hooks/data/useIsOnline';
import {useChecklistActions} from '~hooks/tasks/useChecklist';
import {useAsyncPress} from '~hooks/useAsyncPress';
import {sizes, spacing} from '~theme';

/** `children` stand beside the checkbox, outside its pressable area. */
export const ChecklistRow = ({item, isEditable, children}) => {
  const {id, title, done} = item;
  const isOnline = useIsOnline();
  const {updateItem} = useChecklistActions();
  const {handlePress} = useAsyncPress(() => updateItem(id, {done: !done}));

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={done}
        disabled={!isEditable}
        onPress={handlePress}
        style={styles.checkbox}>
        <Icon
          icon={done ? SquareCheck : Square}
          size={sizes.iconLarge}
          color={done ? 'success' : 'outline'}
        />
        <View style={styles.texts}>
          <AppText
            color={done ? 'textSecondary' : 'text'}
            style={done && styles.done}>
            {title}
          </AppText>
          {/* Online, the marker would briefly move the next row from under the finger. */}
          {!isOnline && <UnsentMarker record={item} />}
        </View>
      </Touchable>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs},
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
  },
  texts: {flex: 1},
  done: {textDecorationLine: 'line-through'},
});
