import {isForeign} from '@kaambahi/domain/currencies';
import {memo} from 'react';
import {ExchangeRateField} from '~components/forms/ExchangeRateField';
import {TaxOptionField} from '~components/forms/TaxOptionField';
import {useFormSelector} from '~context/FormContext';

export const SupplyFields = memo(({type}) => {
  const supplyType = useFormSelector(form => form.totals.supplyType);
  const taxOption = useFormSelector(form => form.totals.taxOption);
  const currency = useFormSelector(form => form.totals.currency);
  const date = useFormSelector(form => form.values.date);

  return (
    <>
      {taxOption && (
        <TaxOptionField
          name="taxOption"
          supplyType={supplyType}
          taxOption={taxOption}
          date={date}
        />
      )}
      {isForeign({currency}) && (
        <ExchangeRateField currency={currency} isOptional={type === 'quote'} />
      )}
    </>
  );
});
