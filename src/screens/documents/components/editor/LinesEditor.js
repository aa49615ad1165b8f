import {MAX_LINE_COUNT} from '@kaambahi/domain/limits';
import {FieldError} from '~components';
import {LinesSection} from '../LinesSection';
import {AddLineButtons} from './AddLineButtons';
import {ClosedLine} from './ClosedLine';
import {OpenLine} from './OpenLine';
import {useLineEditing} from '~hooks/documents/useLineEditing';

export const LinesEditor = ({isTaxed}) => {
  const {lines, openKeys, actions} = useLineEditing();
  const isOpen = line => openKeys.includes(line.key);

  function renderLine(line, index) {
    const props = {line, index, isTaxed, actions};
    return isOpen(line) ? (
      <OpenLine key={line.key} {...props} lineCount={lines.length} />
    ) : (
      <ClosedLine key={line.key} {...props} />
    );
  }

  return (
    <LinesSection lines={lines} renderLine={renderLine} isPinned={isOpen}>
      <AddLineButtons
        isFull={lines.length >= MAX_LINE_COUNT}
        onAdd={actions.addLine}
      />
      <FieldError name="lines" />
    </LinesSection>
  );
};
