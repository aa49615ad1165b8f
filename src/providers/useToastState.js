import {useCallback, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {getNextSequenceNumber} from '~components/overlays/OverlayHost';

const MIN_DURATION_MS = 3500;
const MIN_DURATION_WITH_ACTION_MS = 5000;
const DURATION_PER_CHARACTER_MS = 80;

const getDurationMs = ({message, action}) =>
  Math.max(
    action ? MIN_DURATION_WITH_ACTION_MS : MIN_DURATION_MS,
    message.length * DURATION_PER_CHARACTER_MS,
  );

/** `showToast` takes `{message, tone?, action?: {label, onPress}}`, and replaces the current `toast`. */
export function useToastState() {
  const [toast, setToast] = useState(null);

  const showToast = useCallback(({message, tone, action}) => {
    function hideAndRunAction() {
      setToast(null);
      return action.onPress();
    }

    setToast({
      message,
      tone,
      action: action && {label: action.label, onPress: hideAndRunAction},
      sequenceNumber: getNextSequenceNumber(),
    });
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(setToast, getDurationMs(toast), null);
    return () => clearTimeout(timeout);
  }, [toast]);

  return {toast, showToast};
}
