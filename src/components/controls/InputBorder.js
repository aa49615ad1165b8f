import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {radii, sizes} from '~theme';

function getBorderColorName({isInvalid, isFocused, isQuiet, isDisabled}) {
  if (isInvalid) {
    return 'danger';
  }
  if (isFocused) {
    return 'primary';
  }
  return isQuiet || isDisabled ? 'hairline' : 'outline';
}

export const InputBorder = ({children, ...state}) => {
  const {colors} = useTheme();
  const borderColor = colors[getBorderColorName(state)];
  const backgroundColor = state.isDisabled ? colors.background : colors.card;
  // A shadow thickens the border without moving the content.
  const focusRing = {boxShadow: `inset 0 0 0 ${sizes.border}px ${borderColor}`};

  return (
    <View
      collapsable={false}
      style={[
        styles.box,
        {borderColor, backgroundColor},
        state.isFocused && focusRing,
      ]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderRadius: radii.control,
    borderWidth: sizes.border,
  },
});
