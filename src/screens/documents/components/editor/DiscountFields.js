import {DISCOUNT_UNITS} from '@kaambahi/domain/documents/form';
import {memo} from 'react';
import {AmountField, FieldRow, SegmentedField, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const DiscountFields = memo(({unit}) => {
  const {t} = useTranslation();
  const fieldProps = {
    name: 'discount',
    label: t('documents.editor.discount'),
    placeholder: '0',
  };

  return (
    <FieldRow>
      {unit === 'rupees' ? (
        <AmountField {...fieldProps} />
      ) : (
        <TextField {...fieldProps} preset="decimal" suffix="%" />
      )}
      <SegmentedField
        name="discountUnit"
        label={t('documents.editor.discountUnit')}
        options={DISCOUNT_UNITS.map(value => ({
          value,
          label: t(`documents.editor.discountUnits.${value}`),
        }))}
      />
    </FieldRow>
  );
});
