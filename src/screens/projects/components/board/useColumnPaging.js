import {TASK_STATUSES} from '@kaambahi/domain/projects/status';
import _ from 'lodash';
import {useEffect, useRef, useState} from 'react';
import {useIsMotionReduced} from '~hooks/useIsMotionReduced';

/** Scrolls the board as little as possible to keep the column `status` in view. */
export function useColumnPaging({visibleColumnCount, columnStride}, status) {
  const isMotionReduced = useIsMotionReduced();
  const pagerRef = useRef(null);
  const [previousIndex, setPreviousIndex] = useState(0);
  const selectedIndex = TASK_STATUSES.indexOf(status);
  const firstColumnIndex = _.clamp(
    previousIndex,
    selectedIndex - visibleColumnCount + 1,
    Math.min(selectedIndex, TASK_STATUSES.length - visibleColumnCount),
  );
  if (firstColumnIndex !== previousIndex) {
    setPreviousIndex(firstColumnIndex);
  }

  const x = firstColumnIndex * columnStride;
  const previousXRef = useRef(x);
  useEffect(() => {
    if (previousXRef.current !== x) {
      previousXRef.current = x;
      pagerRef.current.scrollTo({x, animated: !isMotionReduced});
    }
  }, [x, isMotionReduced]);

  return {
    firstColumnIndex,
    pagerProps: {
      ref: pagerRef,
      onContentSizeChange: () =>
        pagerRef.current?.scrollTo({x, animated: false}),
    },
  };
}
