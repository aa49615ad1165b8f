import {
  isBlankLine,
  isValidLine,
  moveLine,
} from '@kaambahi/domain/documents/formLines';
import {lruMemoize} from '@reduxjs/toolkit';
import _ from 'lodash';
import {useMemo, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {useFormGetter, useFormSelector} from '~context/FormContext';

const createKeyLister = () =>
  lruMemoize(lines => _.map(lines, 'key'), {resultEqualityCheck: shallowEqual});

export const useFormLine = index =>
  useFormSelector(form => form.values.lines[index]);

/**
 * Tracks which lines show their fields. Opening one closes the others, except
 * invalid ones, whose errors must stay in view. A key press changes neither
 * `lineKeys` nor `actions`, so only the edited line renders.
 */
export function useLineEditing() {
  const [listKeys] = useState(createKeyLister);
  const lineKeys = useFormSelector(form => listKeys(form.values.lines));
  const getForm = useFormGetter();
  const setValue = useFormSelector(form => form.setValue);
  const [openKeys, setOpenKeys] = useState([]);

  const actions = useMemo(() => {
    const getLines = () => getForm().values.lines;

    function openLine(key) {
      const invalidLines = _.reject(getLines(), isValidLine);
      setOpenKeys([..._.map(invalidLines, 'key'), key]);
    }

    return {
      openLine,
      closeLine: key => setOpenKeys(keys => _.without(keys, key)),
      addLine(line) {
        setValue('lines', [..._.reject(getLines(), isBlankLine), line]);
        openLine(line.key);
      },
      removeLine: key => setValue('lines', _.reject(getLines(), {key})),
      moveLine: (key, offset) =>
        setValue('lines', moveLine(getLines(), key, offset)),
    };
  }, [getForm, setValue]);

  return {lineKeys, openKeys, actions};
}
