import {useEffect, useRef} from 'react';
import {useFormSelector} from '~context/FormContext';
import {spacing} from '~theme';

const measureTop = (view, ancestor) =>
  new Promise(resolve =>
    view.measureLayout(ancestor, (_, top) => resolve(top)),
  );

/**
 * Scrolls to the topmost invalid field after each submit of the enclosing form.
 * Returns refs for the ScrollView and for the view that wraps its content.
 */
export function useScrollToError() {
  const errors = useFormSelector(form => form.errors);
  const fieldRefs = useFormSelector(form => form.fieldRefs);
  const isSubmitting = useFormSelector(form => form.isSubmitting);
  const submitCount = useFormSelector(form => form.submitCount);
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const handledCountRef = useRef(submitCount);

  useEffect(() => {
    if (isSubmitting || handledCountRef.current === submitCount) {
      return;
    }
    handledCountRef.current = submitCount;
    const measurements = Object.keys(errors)
      .map(name => fieldRefs.get(name)?.current)
      .filter(Boolean)
      .map(view => measureTop(view, contentRef.current));
    if (measurements.length > 0) {
      Promise.all(measurements).then(offsets =>
        scrollRef.current?.scrollTo({
          y: Math.max(0, Math.min(...offsets) - spacing.lg),
        }),
      );
    }
  }, [errors, fieldRefs, isSubmitting, submitCount]);

  return {scrollRef, contentRef};
}
