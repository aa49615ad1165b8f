import Check from 'lucide-react-native/icons/check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '~theme';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../content/AppText';
import {Icon} from '../content/Icon';

export const OptionRow = ({option, isSelected, isMultiple, onPress}) => (
  <Touchable
    role={isMultiple ? 'checkbox' : 'radio'}
    aria-checked={isSelected}
    onPress={onPress}
    style={styles.row}>
    {isMultiple && (
      <Icon
        icon={isSelected ? SquareCheck : Square}
        size={sizes.iconLarge}
        color={isSelected ? 'primary' : 'outline'}
      />
    )}
    <View style={styles.texts}>
      <AppText variant={isSelected ? 'strong' : 'body'}>{option.label}</AppText>
      {option.description ? (
        <AppText variant="caption" color="textSecondary">
          {option.description}
        </AppText>
      ) : null}
    </View>
    {isSelected && !isMultiple && <Icon icon={Check} color="primary" />}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
});
