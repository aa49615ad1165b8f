import _ from 'lodash';
import {useEffect} from 'react';
import {Keyboard, TextInput} from 'react-native';
import {sizes} from '~theme';

const measureInWindow = view =>
  new Promise(resolve =>
    view.measureInWindow((left, top, width, height) =>
      resolve({bottom: top + height, height}),
    ),
  );

async function revealInput(scrollView, input, inputTop) {
  const viewport = await measureInWindow(scrollView.getNativeScrollRef());
  const {bottom, height} = await measureInWindow(input);
  if (bottom > viewport.bottom) {
    scrollView.scrollTo({
      y: inputTop + height + sizes.control - viewport.height,
    });
  }
}

/**
 * Scrolls the focused input into view once the keyboard has shortened the
 * ScrollView. iOS does not do this for multiline inputs.
 */
export function useScrollToFocusedInput(scrollRef, contentRef) {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input && contentRef.current) {
        // The measurement fails for an input that belongs to another form.
        input.measureLayout(
          contentRef.current,
          (left, top) => revealInput(scrollRef.current, input, top),
          _.noop,
        );
      }
    });
    return () => subscription.remove();
  }, [contentRef, scrollRef]);
}
