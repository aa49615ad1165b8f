import {Children} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {sizes, spacing} from '~theme';

/** Puts fields side by side, and stacks them when narrower than `minFieldWidth`. */
export const FieldRow = ({minFieldWidth = sizes.field, children}) => {
  const {fontScale} = useWindowDimensions();

  return (
    <View style={styles.row}>
      {Children.toArray(children).map(field => (
        <View
          key={field.key}
          style={[styles.cell, {flexBasis: minFieldWidth * fontScale}]}>
          {field}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.lg,
  },
  cell: {flexGrow: 1, flexShrink: 1},
});
