import _ from 'lodash';
import {StyleSheet, View} from 'react-native';
import {TextButton} from '~components';
import {spacing} from '~theme';

/** The last row of a list card. Falsy `actions` are skipped. */
export const CardActions = ({actions}) => (
  <View style={styles.row}>
    {_.compact(actions).map(action => (
      <TextButton key={action.label} {...action} style={styles.button} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.xxs},
  button: {flexGrow: 1, paddingHorizontal: spacing.md},
});
