import {StyleSheet, View} from 'react-native';
import {FormContext} from '~context/FormContext';
import {spacing} from '~theme';

export const FieldColumn = props => (
  <View collapsable={false} style={styles.column} {...props} />
);

/** A form inside other content. The caller adds FormError and SubmitButton. */
export const Form = ({form, children}) => (
  <FormContext value={form}>
    <FieldColumn>{children}</FieldColumn>
  </FormContext>
);

const styles = StyleSheet.create({
  column: {gap: spacing.lg},
});
