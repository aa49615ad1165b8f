import {createContext, useContext} from 'react';

export const FormContext = createContext(null);

/** Returns the `useForm` result of the enclosing form. */
export const useFormContext = () => useContext(FormContext);
