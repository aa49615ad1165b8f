import {getIn} from 'formik';
import {useCallback, useLayoutEffect, useRef} from 'react';
import {useFormContext} from '~context/FormContext';

/**
 * Binds the field at the dotted path `name` and returns a control's props.
 * They stay identical while other fields change, so a memoised control skips
 * those renders. `afterChange` runs after each change by the user.
 */
export function useFormField(name, afterChange) {
  const {values, errors, setValue, fieldRefs} = useFormContext();
  const containerRef = useRef(null);

  useLayoutEffect(() => {
    fieldRefs.set(name, containerRef);
    return () => fieldRefs.delete(name);
  }, [fieldRefs, name]);

  const onChange = useCallback(
    (value, selection) => {
      setValue(name, value);
      afterChange?.(value, selection);
    },
    [afterChange, name, setValue],
  );

  return {
    value: getIn(values, name),
    error: errors[name],
    onChange,
    containerRef,
  };
}
