import {useState} from 'react';

/** Returns state that starts as `value` and is replaced whenever `value` changes. */
export function useLocalValue(value) {
  const [localValue, setLocalValue] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);

  if (value !== previousValue) {
    setPreviousValue(value);
    setLocalValue(value);
  }
  return [localValue, setLocalValue];
}
