import {parseFormLine} from '@kaambahi/domain/documents/formTotals';
import {hsnSacField} from '@kaambahi/domain/schemas/fields';
import {memo, useDeferredValue} from 'react';
import {useFormSelector} from '~context/FormContext';
import {ReturnWarnings} from './ReturnWarnings';

// A line without a price is still being typed, so it is not checked yet.
const toCheckedLine = line =>
  line.unitPrice
    ? {
        gstRate: parseFormLine(line).gstRate,
        hsnSac: line.hsnSac && (hsnSacField.safeParse(line.hsnSac).data ?? ''),
      }
    : null;

const ValueWarnings = memo(({values: {clientId, date, lines}}) => (
  <ReturnWarnings draft={{clientId, date, lines: lines.map(toCheckedLine)}} />
));

/** ReturnWarnings for the enclosing invoice form. Deferred, because it checks every line. */
export const FormReturnWarnings = () => {
  const values = useFormSelector(form => form.values);

  return <ValueWarnings values={useDeferredValue(values)} />;
};
