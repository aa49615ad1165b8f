import {getIn, useFormik} from 'formik';
import _ from 'lodash';
import {useEffect, useMemo, useRef, useState} from 'react';

const NO_VALUES = {};
const NO_ERRORS = {};

/** Returns the first message of each invalid field, keyed by dotted path. */
function collectSchemaErrors(schema, values) {
  const errors = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    errors[issue.path.join('.')] ??= issue.message;
  }
  return errors;
}

/** Returns the rejection's field errors whose values have not changed since. */
const collectRejectionErrors = (rejection, values) =>
  _.pickBy(
    rejection?.error.fields,
    (message, path) => getIn(values, path) === getIn(rejection.values, path),
  );

/**
 * Holds a form's state. `submit(intent)` validates with `schema`, then calls
 * `onSubmit(parsedValues, {values, intent, reset, markSaved})`. Errors appear after
 * the first submit and then follow each change.
 */
export function useForm({schema, initialValues, onSubmit}) {
  const [rejection, setRejection] = useState(null);
  const [savedValues, setSavedValues] = useState(initialValues);
  const [lastIntent, setLastIntent] = useState();
  const [fieldRefs] = useState(() => new Map());
  const submissionRef = useRef(null);
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
  }, []);

  const formik = useFormik({
    // Formik deep-clones these at every render, and uses them only at the first.
    initialValues: isMountedRef.current ? NO_VALUES : initialValues,
    validate: values => collectSchemaErrors(schema, values),
    validateOnBlur: false,
    validateOnChange: false,
    onSubmit: submitValues,
  });

  function reset(values = savedValues) {
    setRejection(null);
    setSavedValues(values);
    formik.resetForm({values});
  }

  async function submitValues(values) {
    try {
      await onSubmit(schema.parse(values), {
        values,
        intent: submissionRef.current.intent,
        reset,
        markSaved: setSavedValues,
      });
    } catch (error) {
      setRejection({error, values});
      // An error without a code is a bug, which must reach the error log.
      if (!error.code && !error.fields) {
        throw error;
      }
    }
  }

  async function submit(intent) {
    if (submissionRef.current) {
      return;
    }
    submissionRef.current = {intent};
    setLastIntent(intent);
    setRejection(null);
    try {
      await formik.submitForm();
    } finally {
      submissionRef.current = null;
    }
  }

  const errors = useMemo(
    () => ({
      ...collectRejectionErrors(rejection, formik.values),
      ...(formik.submitCount > 0 && collectSchemaErrors(schema, formik.values)),
    }),
    [formik.submitCount, formik.values, rejection, schema],
  );

  return {
    values: formik.values,
    errors: _.isEmpty(errors) ? NO_ERRORS : errors,
    submitError: rejection?.error ?? null,
    submitCount: formik.submitCount,
    intent: lastIntent,
    isDirty: !_.isEqual(formik.values, savedValues),
    isSubmitting: formik.isSubmitting,
    setValue: formik.setFieldValue,
    setValues: formik.setValues,
    submit,
    reset,
    fieldRefs,
    submissionRef,
  };
}
