import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {isTextLarge, sizes, spacing} from '~theme';
import {Touchable} from '../buttons/Touchable';
import {AppText} from './AppText';
import {Divider} from './Divider';
import {Icon} from './Icon';
import {TabScroller} from './TabScroller';

export const Tabs = ({options, value, onChange}) => {
  const {colors} = useTheme();
  const [xByValue, setXByValue] = useState({});

  const saveTabX = (option, {x}) =>
    setXByValue(current => ({...current, [option.value]: x}));

  return (
    <View>
      <TabScroller selectedX={xByValue[value]}>
        {options.map(option => {
          const isSelected = option.value === value;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={option.label}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              onLayout={({nativeEvent}) => saveTabX(option, nativeEvent.layout)}
              style={[
                styles.tab,
                option.icon && styles.iconTab,
                isTextLarge() && styles.spacedTab,
                {
                  borderBottomColor: isSelected
                    ? colors.primary
                    : colors.transparent,
                },
              ]}>
              {option.icon && <Icon icon={option.icon} color={color} />}
              <AppText
                variant={option.icon ? 'captionMedium' : 'bodyMedium'}
                color={color}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </TabScroller>
      <Divider />
    </View>
  );
};

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: sizes.indicator,
  },
  iconTab: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  spacedTab: {paddingHorizontal: spacing.md},
});
