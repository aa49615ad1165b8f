import {StyleSheet, View} from 'react-native';
import {spacing} from '~theme';
import {FormProvider} from './FormProvider';

export const FieldColumn = props => (
  <View collapsable={false} style={styles.column} {...props} />
);

/** A form inside other content. The caller adds FormError and SubmitButton. */
export const Form = ({form, children}) => (
  <FormProvider form={form}>
    <FieldColumn>{children}</FieldColumn>
  </FormProvider>
);

const styles = StyleSheet.create({
  column: {gap: spacing.lg},
});
