import _ from 'lodash';
import {useEffect} from 'react';

/** Keeps an untouched `form` at `proposal`, which can change as cached records refresh. */
export function useProposedValues(form, proposal) {
  const isUntouched = !form.isDirty && form.submitCount === 0;

  useEffect(() => {
    if (isUntouched && !_.isMatch(form.values, proposal)) {
      form.reset({...form.values, ...proposal});
    }
  });
}
