import {useLayoutEffect, useRef, useState} from 'react';
import {FormStoreContext} from '~context/FormContext';

function createFormStore(formRef) {
  const listeners = new Set();

  return {
    getForm: () => formRef.current,
    notifyListeners: () => listeners.forEach(listener => listener()),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const FormProvider = ({form, children}) => {
  const formRef = useRef(form);
  const [store] = useState(() => createFormStore(formRef));
  // Assigned during render, so that a line added in this render finds its values.
  formRef.current = form;

  useLayoutEffect(() => store.notifyListeners(), [form, store]);

  return <FormStoreContext value={store}>{children}</FormStoreContext>;
};
