import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {radii, sizes, spacing} from '~theme';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../content/AppText';
import {Icon} from '../content/Icon';
import {useChangeText} from './useChangeText';

const SideOption = ({label, text, isSelected, onPress}) => {
  const {colors} = useTheme();
  const color = isSelected ? 'primary' : 'outline';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, {borderColor: colors[color]}]}>
      <Icon icon={isSelected ? CircleCheck : Circle} color={color} />
      <View style={styles.texts}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant={isSelected ? 'bodyMedium' : 'body'}>{text}</AppText>
      </View>
    </Touchable>
  );
};

export const ConflictChoice = ({change, chosenSide, onChoose}) => {
  const {t} = useTranslation();
  const texts = useChangeText(change);

  return (
    <View role="radiogroup" aria-label={texts.label} style={styles.group}>
      <AppText variant="label">{texts.label}</AppText>
      {['mine', 'theirs'].map(side => (
        <SideOption
          key={side}
          label={t(`changes.sides.${side}`)}
          text={texts[side]}
          isSelected={side === chosenSide}
          onPress={() => onChoose(side)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  group: {gap: spacing.sm},
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: sizes.border,
  },
  texts: {flex: 1},
});
