import _ from 'lodash';
import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useFormSelector} from '~context/FormContext';
import {useErrorMessage, useFieldMessage} from '~hooks/useErrorMessage';
import {Notice} from '../content/Notice';

/** Shows a failed submit, or else the first error that no mounted field shows. */
export const FormError = () => {
  const errors = useFormSelector(form => form.errors);
  const submitError = useFormSelector(form => form.submitError);
  const fieldRefs = useFormSelector(form => form.fieldRefs);
  const getErrorMessage = useErrorMessage();
  const getFieldMessage = useFieldMessage();
  const [unboundError, setUnboundError] = useState();

  // An effect, because fields that mount in this render register after it.
  useEffect(() => {
    const name = Object.keys(errors).find(path => !fieldRefs.has(path));
    setUnboundError(errors[name]);
  }, [errors, fieldRefs]);

  const message =
    submitError && _.isEmpty(submitError.fields)
      ? getErrorMessage(submitError)
      : unboundError && getFieldMessage(unboundError);

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  const tone = submitError?.code === 'changes_merged' ? 'warning' : 'danger';
  return message ? <Notice tone={tone} message={message} /> : null;
};
