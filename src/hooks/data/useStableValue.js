import _ from 'lodash';
import {useRef} from 'react';

/** Returns the same object for as long as `value` stays deeply equal. */
export function useStableValue(value) {
  const stableRef = useRef(value);
  if (!_.isEqual(stableRef.current, value)) {
    stableRef.current = value;
  }
  return stableRef.current;
}
