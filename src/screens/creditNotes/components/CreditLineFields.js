import {formatMoney, isPositive} from '@kaambahi/domain/money';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  AmountField,
  estimateAmountWidth,
  FieldError,
  FieldRow,
  Footnote,
  OptionRow,
  TextField,
} from '~components';
import {useFormContext} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {LinesSection} from '~screens/documents/components/LinesSection';
import {spacing} from '~theme';

const MIN_FIELD_WIDTH = 110;

const CreditLine = memo(({line, name, isTaxed, currency, setValue}) => {
  const {t} = useTranslation();
  const description = t(
    isTaxed ? 'creditNotes.form.taxedLimit' : 'creditNotes.form.limit',
    {
      amount: formatMoney(line.taxable, currency),
      rate: line.gstRate,
    },
  );

  return (
    <View style={styles.line}>
      <OptionRow
        isMultiple
        option={{label: line.description, description}}
        isSelected={line.isSelected}
        onPress={() => setValue(`${name}.isSelected`, !line.isSelected)}
      />
      {line.isSelected && (
        <View style={styles.fields}>
          <FieldRow
            minFieldWidth={Math.max(
              MIN_FIELD_WIDTH,
              estimateAmountWidth(line.unitPrice, currency),
            )}>
            <TextField
              selectTextOnFocus
              name={`${name}.qty`}
              preset="decimal"
              suffix={line.unit}
              label={t('documents.lines.quantity')}
            />
            <AmountField
              name={`${name}.unitPrice`}
              currency={currency}
              label={t('creditNotes.form.price')}
            />
          </FieldRow>
        </View>
      )}
    </View>
  );
});

export const CreditLineFields = ({invoice}) => {
  const {t} = useTranslation();
  const {values, setValue} = useFormContext();
  const renderLine = (line, index) => (
    <CreditLine
      key={index}
      line={line}
      name={`lines.${index}`}
      isTaxed={invoice.taxTreatment !== 'none'}
      currency={invoice.currency}
      setValue={setValue}
    />
  );

  return (
    <>
      <LinesSection
        lines={values.lines}
        // These mount within the viewport, above other fields.
        firstFrameRowCount={Infinity}
        renderLine={renderLine}
        isPinned={line => line.isSelected}>
        <FieldError name="lines" />
      </LinesSection>
      <Footnote>
        {t(
          isPositive(invoice.discount)
            ? 'creditNotes.form.discountedHint'
            : 'creditNotes.form.hint',
        )}
      </Footnote>
    </>
  );
};

const styles = StyleSheet.create({
  line: {paddingVertical: spacing.xs},
  fields: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
