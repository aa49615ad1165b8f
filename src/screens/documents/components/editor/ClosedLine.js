import {parseFormLine} from '@kaambahi/domain/documents/formTotals';
import Pencil from 'lucide-react-native/icons/pencil';
import {memo} from 'react';
import {useFormLine} from '~hooks/documents/useLineEditing';
import {LineRow} from '../LineRow';

export const ClosedLine = memo(({index, isTaxed, actions}) => {
  const line = useFormLine(index);

  return (
    <LineRow
      line={parseFormLine(line)}
      index={index}
      isTaxed={isTaxed}
      icon={Pencil}
      onPress={() => actions.openLine(line.key)}
    />
  );
});
