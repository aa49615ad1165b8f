import {
  isBlankLine,
  isValidLine,
  moveLine,
} from '@kaambahi/domain/documents/formLines';
import _ from 'lodash';
import {useLayoutEffect, useMemo, useRef, useState} from 'react';
import {useFormSelector} from '~context/FormContext';

/**
 * Tracks which lines show their fields. Opening one closes the others, except
 * invalid ones, whose errors must stay in view. `actions` is stable, so that
 * closed lines do not render on a key press.
 */
export function useLineEditing() {
  const lines = useFormSelector(form => form.values.lines);
  const setValue = useFormSelector(form => form.setValue);
  const [openKeys, setOpenKeys] = useState([]);
  const linesRef = useRef(lines);

  useLayoutEffect(() => {
    linesRef.current = lines;
  }, [lines]);

  const actions = useMemo(() => {
    function openLine(key) {
      const invalidLines = _.reject(linesRef.current, isValidLine);
      setOpenKeys([..._.map(invalidLines, 'key'), key]);
    }

    return {
      openLine,
      closeLine: key => setOpenKeys(keys => _.without(keys, key)),
      addLine(line) {
        setValue('lines', [..._.reject(linesRef.current, isBlankLine), line]);
        openLine(line.key);
      },
      removeLine: key => setValue('lines', _.reject(linesRef.current, {key})),
      moveLine: (key, offset) =>
        setValue('lines', moveLine(linesRef.current, key, offset)),
    };
  }, [setValue]);

  return {lines, openKeys, actions};
}
