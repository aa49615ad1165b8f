import {parseFormLine} from '@kaambahi/domain/documents/formTotals';
import {hsnSacField} from '@kaambahi/domain/schemas/fields';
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

/** ReturnWarnings for the values of the enclosing invoice form. */
export const FormReturnWarnings = () => {
  const {clientId, date, lines} = useFormSelector(form => form.values);

  return (
    <ReturnWarnings draft={{clientId, date, lines: lines.map(toCheckedLine)}} />
  );
};
