import {parseFormLine} from '@kaambahi/domain/documents/formTotals';
import Pencil from 'lucide-react-native/icons/pencil';
import {memo} from 'react';
import {useFormSelector} from '~context/FormContext';
import {useFormLine} from '~hooks/documents/useLineEditing';
import {LineRow} from '../LineRow';

export const ClosedLine = memo(({index, isTaxed, actions}) => {
  const line = useFormLine(index);
  const currency = useFormSelector(form => form.totals.currency);

  return (
    <LineRow
      line={parseFormLine(line)}
      index={index}
      isTaxed={isTaxed}
      currency={currency}
      icon={Pencil}
      onPress={() => actions.openLine(line.key)}
    />
  );
});
