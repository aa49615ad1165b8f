import {createContext, useContext} from 'react';

export const TranslationContext = createContext(null);

/** Returns react-i18next's `{t, i18n}`. */
export const useTranslation = () => useContext(TranslationContext);
