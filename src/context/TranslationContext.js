import {createContext, useContext} from 'react';

export const TranslationContext = createContext(null);

/** Returns react-i18next's `{t}`. */
export const useTranslation = () => useContext(TranslationContext);
