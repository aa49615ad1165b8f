import {useCallback} from 'react';
import {useTranslation} from '~context/TranslationContext';

/** Returns a function from an error, `{code, detail, params}`, to its text. */
export function useErrorMessage() {
  const {t} = useTranslation();

  return useCallback(
    error =>
      t([`common.errors.${error.code}`, `refusals.${error.code}`], {
        replace: error.params,
        defaultValue: error.detail ?? t('common.errors.unexpected'),
      }),
    [t],
  );
}

/** Returns a function that translates a field message. The English sentence is its own key. */
export function useFieldMessage() {
  const {t} = useTranslation();

  return message =>
    t(message, {
      keySeparator: false,
      nsSeparator: false,
      skipInterpolation: true,
    });
}
