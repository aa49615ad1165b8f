import _ from 'lodash';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {TranslationContext} from '~context/TranslationContext';
import '~translations';

/** Wraps `t`, so that a key without options is looked up once. */
function cacheFixedTexts(t) {
  const getFixedText = _.memoize(t);
  return (key, options) => (options ? t(key, options) : getFixedText(key));
}

/**
 * Calls react-i18next's hook once for the whole app. Each call copies the i18n
 * instance and subscribes to it, which is too slow for every row of a list.
 */
export const TranslationProvider = ({children}) => {
  // A change of language replaces `t`, and with it the cache.
  const {t} = useTranslation();
  const translation = useMemo(() => ({t: cacheFixedTexts(t)}), [t]);

  return (
    <TranslationContext value={translation}>{children}</TranslationContext>
  );
};
