import {useTranslation} from 'react-i18next';
import {TranslationContext} from '~context/TranslationContext';
import '~translations';

/**
 * Calls react-i18next's hook once for the whole app. Each call copies the i18n
 * instance and subscribes to it, which is too slow for every row of a list.
 */
export const TranslationProvider = ({children}) => (
  <TranslationContext value={useTranslation()}>{children}</TranslationContext>
);
