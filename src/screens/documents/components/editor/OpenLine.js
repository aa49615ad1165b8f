import {
  collectLineErrors,
  isBlankLine,
  isValidLine,
} from '@kaambahi/domain/documents/formLines';
import {parseFormLine} from '@kaambahi/domain/documents/formTotals';
import {calculateLineAmount} from '@kaambahi/domain/documents/totals';
import {isTimeLine} from '@kaambahi/domain/timeBilling/timeLines';
import _ from 'lodash';
import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Amount, AppText, Form, TextButton} from '~components';
import {useFormContext} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';
import {LineFields} from './LineFields';
import {LineTools} from './LineTools';

const addLineErrors = (form, line, index) => ({
  ...form,
  errors: {
    ..._.mapKeys(
      collectLineErrors(line),
      (message, name) => `lines.${index}.${name}`,
    ),
    ...form.errors,
  },
});

function getRemovalMessage(t, line) {
  if (isTimeLine(line)) {
    return t('timeBilling.line.removeMessage');
  }
  return line.expenseId ? t('expenses.removeLine') : undefined;
}

/** Done closes a valid line, or else shows its errors without submitting the form. */
export const OpenLine = ({index, lineCount, isTaxed, actions}) => {
  const {t} = useTranslation();
  const form = useFormContext();
  const line = form.values.lines[index];
  const [isNew] = useState(() => isBlankLine(line));
  const [showsErrors, setShowsErrors] = useState(false);

  const finishLine = () =>
    isValidLine(line) ? actions.closeLine(line.key) : setShowsErrors(true);

  return (
    <View style={styles.line}>
      <View style={styles.row}>
        <AppText variant="strong">
          {t('documents.lines.numbered', {number: index + 1})}
        </AppText>
        <Amount
          value={calculateLineAmount(parseFormLine(line))}
          currency={form.totals.currency}
        />
      </View>
      <Form form={showsErrors ? addLineErrors(form, line, index) : form}>
        <LineFields
          path={`lines.${index}`}
          minutes={line.minutes}
          isTaxed={isTaxed}
          autoFocus={isNew}
        />
      </Form>
      <View style={styles.row}>
        <LineTools
          lineKey={line.key}
          isFirst={index === 0}
          isLast={index === lineCount - 1}
          isBlank={isBlankLine(line)}
          removalMessage={getRemovalMessage(t, line)}
          actions={actions}
        />
        <TextButton
          icon={Check}
          label={t('common.done')}
          onPress={finishLine}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xs},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
