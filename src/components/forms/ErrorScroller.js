import {useEffect, useRef} from 'react';
import {useFormSelector} from '~context/FormContext';
import {spacing} from '~theme';

const measureTop = (view, ancestor) =>
  new Promise(resolve =>
    view.measureLayout(ancestor, (_, top) => resolve(top)),
  );

/**
 * Scrolls to the topmost invalid field after each submit of the enclosing form.
 * It takes refs of the ScrollView and of the view that wraps its content. As a
 * hook, it would render the whole page or sheet at each step of a submit.
 */
export const ErrorScroller = ({scrollRef, contentRef}) => {
  const errors = useFormSelector(form => form.errors);
  const fieldRefs = useFormSelector(form => form.fieldRefs);
  const isSubmitting = useFormSelector(form => form.isSubmitting);
  const submitCount = useFormSelector(form => form.submitCount);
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
  }, [contentRef, errors, fieldRefs, isSubmitting, scrollRef, submitCount]);

  return null;
};
