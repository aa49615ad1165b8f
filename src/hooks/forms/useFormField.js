import {getIn} from 'formik';
import {useCallback, useLayoutEffect, useRef} from 'react';
import {useFormSelector} from '~context/FormContext';

/**
 * Binds the field at the dotted path `name` and returns a control's props.
 * `afterChange` runs after each change by the user.
 */
export function useFormField(name, afterChange) {
  const value = useFormSelector(form => getIn(form.values, name));
  const error = useFormSelector(form => form.errors[name]);
  const setValue = useFormSelector(form => form.setValue);
  const fieldRefs = useFormSelector(form => form.fieldRefs);
  const containerRef = useRef(null);

  useLayoutEffect(() => {
    fieldRefs.set(name, containerRef);
    return () => fieldRefs.delete(name);
  }, [fieldRefs, name]);

  const onChange = useCallback(
    (nextValue, selection) => {
      setValue(name, nextValue);
      afterChange?.(nextValue, selection);
    },
    [afterChange, name, setValue],
  );

  return {value, error, onChange, containerRef};
}
