import {useRef, useState} from 'react';
import {useDialogs} from '~context/DialogContext';
import {useErrorMessage} from './useErrorMessage';

/**
 * Wraps `onPress`. While its promise is pending, `isPending` is true and
 * further presses are ignored. A rejection is shown as a toast.
 */
export function useAsyncPress(onPress) {
  const dialogs = useDialogs();
  const getErrorMessage = useErrorMessage();
  const [isPending, setIsPending] = useState(false);
  // A second press can arrive before the state above has rendered.
  const isPendingRef = useRef(false);

  async function handlePress() {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (!result?.then) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } catch (error) {
      dialogs.showToast({message: getErrorMessage(error), tone: 'danger'});
      // An error without a code is a bug, which must reach the error log.
      if (!error.code) {
        throw error;
      }
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return {handlePress, isPending};
}
