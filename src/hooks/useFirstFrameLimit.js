import {useDeferredValue} from 'react';

/**
 * Returns `rowCount` for a component's first frame, and then Infinity, so that
 * the rows below the viewport render in the background.
 */
export const useFirstFrameLimit = rowCount =>
  useDeferredValue(Infinity, rowCount);
