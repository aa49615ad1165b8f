import {useDeferredValue} from 'react';

/** Mounts content that starts below the viewport in the background, after its screen's first frame. */
export const Deferred = ({isEnabled = true, children}) =>
  useDeferredValue(true, !isEnabled) ? children : null;
