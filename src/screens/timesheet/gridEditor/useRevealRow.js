import {useEffect, useRef} from 'react';
import {Keyboard} from 'react-native';
import {runAfterNextFrame} from '~hooks/data/runAfterNextFrame';

const measureInWindow = view =>
  new Promise(resolve =>
    view.measureInWindow((x, top, width, height) => resolve({top, height})),
  );

async function revealRow(scrollView, rowView) {
  const [viewport, content, row] = await Promise.all(
    [
      scrollView.getNativeScrollRef(),
      scrollView.getInnerViewRef(),
      rowView,
    ].map(measureInWindow),
  );
  const offset = viewport.top - content.top;
  const rowTop = row.top - content.top;
  const minOffset = rowTop + row.height - viewport.height;
  scrollView.scrollTo({y: Math.max(minOffset, Math.min(offset, rowTop))});
}

/** Keeps the row at `rowRef` visible in the page at `scrollRef`, as the selection moves, errors appear or the keyboard opens. */
export function useRevealRow({cell, drafts}) {
  const scrollRef = useRef(null);
  const rowRef = useRef(null);

  useEffect(() => {
    // The page shrinks in the frame after the bar or the keyboard appears.
    const scheduleReveal = () =>
      runAfterNextFrame(
        () => rowRef.current && revealRow(scrollRef.current, rowRef.current),
      );
    scheduleReveal();
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      scheduleReveal,
    );
    return () => subscription.remove();
  }, [cell?.rowKey, cell?.date, drafts]);

  return {scrollRef, rowRef};
}
