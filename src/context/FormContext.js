import {createContext, useContext, useSyncExternalStore} from 'react';

const EMPTY_STORE = {getForm: () => null, subscribe: () => () => {}};

// Holds a store rather than the form, so that a key press renders only the
// fields whose values changed.
export const FormStoreContext = createContext(EMPTY_STORE);

/** Returns `select(form)` for the enclosing form, and renders when that changes. */
export function useFormSelector(select) {
  const store = useContext(FormStoreContext);

  return useSyncExternalStore(store.subscribe, () => select(store.getForm()));
}

/** Returns a function that reads the enclosing form, for event handlers. */
export const useFormGetter = () => useContext(FormStoreContext).getForm;

/** Returns the `useForm` result of the enclosing form. */
export const useFormContext = () => useFormSelector(form => form);
