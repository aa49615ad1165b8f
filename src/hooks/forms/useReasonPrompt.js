import {MAX_NOTE_LENGTH} from '@kaambahi/domain/limits';
import {useRef} from 'react';
import {useDialogs} from '~context/DialogContext';

/**
 * Returns a function that prompts for a reason and passes it to `submitReason`.
 * If that rejects, the next prompt starts with the same text.
 */
export function useReasonPrompt() {
  const dialogs = useDialogs();
  const unsentReasonRef = useRef(null);

  return async function promptForReason(options, submitReason) {
    const reason = await dialogs.prompt({
      maxLength: MAX_NOTE_LENGTH,
      isDestructive: true,
      ...options,
      initialValue: unsentReasonRef.current ?? options.initialValue ?? '',
    });
    if (reason !== null) {
      unsentReasonRef.current = reason;
      await submitReason(reason);
      unsentReasonRef.current = null;
    }
  };
}
