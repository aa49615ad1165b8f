import {DISCOUNT_UNITS} from '@kaambahi/domain/documents/form';
import {memo} from 'react';
import {FieldRow, SegmentedField, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const DiscountFields = memo(({unit}) => {
  const {t} = useTranslation();

  return (
    <FieldRow>
      <TextField
        name="discount"
        preset="decimal"
        label={t('documents.editor.discount')}
        placeholder="0"
        prefix={unit === 'rupees' ? '₹' : undefined}
        suffix={unit === 'percent' ? '%' : undefined}
      />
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
