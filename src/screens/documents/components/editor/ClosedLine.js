import {parseFormLine} from '@kaambahi/domain/documents/formTotals';
import Pencil from 'lucide-react-native/icons/pencil';
import {memo} from 'react';
import {LineRow} from '../LineRow';

export const ClosedLine = memo(({line, index, isTaxed, actions}) => (
  <LineRow
    line={parseFormLine(line)}
    index={index}
    isTaxed={isTaxed}
    icon={Pencil}
    onPress={() => actions.openLine(line.key)}
  />
));
