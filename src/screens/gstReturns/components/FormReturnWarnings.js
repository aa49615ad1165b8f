import {parseFormLine} from '@kaambahi/domain/documents/formTotals';
import {hsnSacField} from '@kaambahi/domain/schemas/fields';
import {memo, useDeferredValue} from 'react';
import {useFormSelector} from '~context/FormContext';
import {ReturnWarnings} from './ReturnWarnings';

const DATE_REFUSAL_CODES = ['month_closed', 'period_filed'];

// A line without a price is still being typed, so it is not checked yet.
const toCheckedLine = line =>
  line.unitPrice
    ? {
        gstRate: parseFormLine(line).gstRate,
        hsnSac: line.hsnSac && (hsnSacField.safeParse(line.hsnSac).data ?? ''),
      }
    : null;

const ValueWarnings = memo(({values: {clientId, date, lines}, ...props}) => (
  <ReturnWarnings
    draft={{clientId, date, lines: lines.map(toCheckedLine)}}
    {...props}
  />
));

/** ReturnWarnings for the enclosing invoice form. Deferred, because it checks every line. */
export const FormReturnWarnings = () => {
  const values = useFormSelector(form => form.values);
  // FormError then says the same about the date.
  const isDateRefused = useFormSelector(form =>
    DATE_REFUSAL_CODES.includes(form.submitError?.code),
  );

  return (
    <ValueWarnings
      values={useDeferredValue(values)}
      hidesDateWarning={isDateRefused}
    />
  );
};
