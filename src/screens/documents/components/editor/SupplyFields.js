import {isForeign} from '@kaambahi/domain/currencies';
import _ from 'lodash';
import {memo} from 'react';
import {ExchangeRateField} from '~components/forms/ExchangeRateField';
import {TaxOptionField} from '~components/forms/TaxOptionField';
import {useFormSelector} from '~context/FormContext';
import {ExpenseRateField} from './ExpenseRateField';

export const SupplyFields = memo(({type, draft}) => {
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
      {isForeign({currency}) &&
        (_.some(draft?.lines, 'expenseId') ? (
          <ExpenseRateField draft={draft} currency={currency} />
        ) : (
          <ExchangeRateField
            currency={currency}
            isOptional={type === 'quote'}
          />
        ))}
    </>
  );
});
