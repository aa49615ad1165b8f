import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {TranslationContext} from '~context/TranslationContext';
import '~translations';

const MAX_CACHED_TEXT_COUNT = 2000;

/** Wraps `t` in a cache, because a screen asks for the same texts at every render. */
function cacheTexts(t) {
  const texts = new Map();

  return function getText(key, options) {
    const cacheKey = JSON.stringify([key, options]);
    if (!texts.has(cacheKey)) {
      if (texts.size >= MAX_CACHED_TEXT_COUNT) {
        texts.clear();
      }
      texts.set(cacheKey, t(key, options));
    }
    return texts.get(cacheKey);
  };
}

/**
 * Calls react-i18next's hook once for the whole app. Each call copies the i18n
 * instance and subscribes to it, which is too slow for every row of a list.
 */
export const TranslationProvider = ({children}) => {
  // A change of language replaces `t`, and with it the cache.
  const {t} = useTranslation();
  const translation = useMemo(() => ({t: cacheTexts(t)}), [t]);

  return (
    <TranslationContext value={translation}>{children}</TranslationContext>
  );
};
