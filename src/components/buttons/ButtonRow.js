import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '~theme';

/** Puts its direct children side by side, and wraps them when they do not fit. */
export const ButtonRow = ({children}) => (
  <View style={styles.row}>
    {Children.toArray(children).map((button, index, buttons) => (
      <View
        key={button.key}
        style={[styles.cell, index === buttons.length - 1 && styles.mainCell]}>
        {button}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  cell: {flexGrow: 1, minWidth: '35%', maxWidth: '100%'},
  mainCell: {flexGrow: 4},
});
