import {isForeign} from '@kaambahi/domain/currencies';
import {DISCOUNT_UNITS} from '@kaambahi/domain/documents/form';
import {memo} from 'react';
import {AmountField, FieldRow, SegmentedField, TextField} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';

export const DiscountFields = memo(({unit}) => {
  const {t} = useTranslation();
  const currency = useFormSelector(form => form.totals.currency);
  const fieldProps = {
    name: 'discount',
    label: t('documents.editor.discount'),
    placeholder: '0',
  };

  return (
    <FieldRow>
      {unit === 'rupees' ? (
        <AmountField {...fieldProps} currency={currency} />
      ) : (
        <TextField {...fieldProps} preset="decimal" suffix="%" />
      )}
      <SegmentedField
        name="discountUnit"
        label={t('documents.editor.discountUnit')}
        options={DISCOUNT_UNITS.map(value => ({
          value,
          label:
            value === 'rupees' && isForeign({currency})
              ? currency
              : t(`documents.editor.discountUnits.${value}`),
        }))}
      />
    </FieldRow>
  );
});
