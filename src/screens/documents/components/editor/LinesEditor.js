import {MAX_LINE_COUNT} from '@kaambahi/domain/limits';
import {FieldError} from '~components';
import {LinesSection} from '../LinesSection';
import {AddLineButtons} from './AddLineButtons';
import {ClosedLine} from './ClosedLine';
import {OpenLine} from './OpenLine';
import {useLineEditing} from '~hooks/documents/useLineEditing';

export const LinesEditor = ({isTaxed}) => {
  const {lineKeys, openKeys, actions} = useLineEditing();
  const isOpen = key => openKeys.includes(key);

  function renderLine(key, index) {
    const props = {index, isTaxed, actions};
    return isOpen(key) ? (
      <OpenLine key={key} {...props} lineCount={lineKeys.length} />
    ) : (
      <ClosedLine key={key} {...props} />
    );
  }

  return (
    <LinesSection lines={lineKeys} renderLine={renderLine} isPinned={isOpen}>
      <AddLineButtons
        isFull={lineKeys.length >= MAX_LINE_COUNT}
        onAdd={actions.addLine}
      />
      <FieldError name="lines" />
    </LinesSection>
  );
};
