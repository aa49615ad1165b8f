import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {sizes, spacing} from '~theme';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../content/AppText';
import {Icon} from '../content/Icon';
import {StatusPill} from '../content/StatusPill';

export const MenuRow = ({entry, isCompact, onPress}) => {
  const {label, description, icon, count, isDestructive} = entry;
  const {colors} = useTheme();

  return (
    <Touchable
      onPress={onPress}
      style={[styles.row, isCompact && styles.compact]}
      pressedStyle={{backgroundColor: colors.pressed}}>
      {icon && (
        <Icon icon={icon} color={isDestructive ? 'danger' : 'textSecondary'} />
      )}
      <View style={styles.texts}>
        <AppText variant="bodyMedium" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {count > 0 && <StatusPill label={count} tone="warning" />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  compact: {minHeight: sizes.touchTarget},
  texts: {flex: 1},
});
