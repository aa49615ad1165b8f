import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {StyleSheet} from 'react-native';
import {Icon, Touchable} from '~components';
import {sizes} from '~theme';

export const CardGrip = ({label, onPress}) => (
  <Touchable aria-label={label} onPress={onPress} style={styles.grip}>
    <Icon icon={GripVertical} />
  </Touchable>
);

const styles = StyleSheet.create({
  grip: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.row,
  },
});
