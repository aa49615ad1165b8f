import {repriceExpenseLines} from '@kaambahi/domain/expenses/lines';
import {exchangeRateField} from '@kaambahi/domain/schemas/numberFields';
import {useRef} from 'react';
import {ExchangeRateField} from '~components/forms/ExchangeRateField';
import {useFormGetter} from '~context/FormContext';
import {useExpenseList} from '~hooks/expenses/useExpenses';

/** The rate of a `draft` that bills rupee expenses, whose prices follow it. */
export const ExpenseRateField = ({draft, currency}) => {
  const getForm = useFormGetter();
  const {records: expenses} = useExpenseList(
    {invoiceId: draft.id},
    {loadsAllPages: true},
  );
  const appliedRateRef = useRef(draft.exchangeRate);

  function applyRate(text) {
    const exchangeRate = exchangeRateField.safeParse(text).data;
    if (exchangeRate && expenses.length > 0) {
      const {values, setValue} = getForm();
      const rates = {previousRate: appliedRateRef.current, exchangeRate};
      setValue('lines', repriceExpenseLines(values.lines, expenses, rates));
      appliedRateRef.current = exchangeRate;
    }
  }

  return <ExchangeRateField currency={currency} onChange={applyRate} />;
};
