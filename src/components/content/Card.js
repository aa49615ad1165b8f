import {Children, Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {radii, sizes, spacing} from '~theme';
import {Touchable} from '../buttons/Touchable';
import {Divider} from './Divider';

const insertDividers = children =>
  Children.toArray(children).map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));

/** With `isList`, children are unpadded rows with dividers between them. */
export const Card = ({isList, style, children, ...props}) => {
  const {colorStyles} = useTheme();

  return (
    <Touchable
      style={[
        styles.card,
        isList ? styles.list : styles.padded,
        colorStyles.surfaces.raised,
        style,
      ]}
      {...props}>
      {isList ? insertDividers(children) : children}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: radii.card, borderWidth: sizes.border},
  padded: {gap: spacing.md, padding: spacing.lg},
  list: {overflow: 'hidden'},
});
