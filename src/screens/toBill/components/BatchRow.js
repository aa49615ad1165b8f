import _ from 'lodash';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon, ListRow, Touchable} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {sizes, spacing} from '~theme';

/** A list row with a checkbox if it has `onToggle`. Each of `notes` is `{text, tone?}`, or falsy. */
export const BatchRow = ({isSelected, onToggle, notes, ...rowProps}) => {
  const {t} = useTranslation();
  const shownNotes = _.compact(notes);
  const checkbox = (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t('toBill.select', {name: rowProps.title})}
      onPress={onToggle}
      style={styles.checkbox}>
      <Icon
        icon={isSelected ? SquareCheck : Square}
        size={sizes.iconLarge}
        color={isSelected ? 'primary' : 'outline'}
      />
    </Touchable>
  );

  return (
    <>
      <ListRow {...rowProps} trailing={onToggle && checkbox} />
      {shownNotes.length > 0 && (
        <View style={styles.notes}>
          {shownNotes.map(({text, tone}) => (
            <AppText
              key={text}
              variant="caption"
              color="textSecondary"
              tone={tone}>
              {text}
            </AppText>
          ))}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  notes: {
    gap: spacing.xs,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
