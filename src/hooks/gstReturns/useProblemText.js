import {useTranslation} from '~context/TranslationContext';

const MAX_LISTED_LINE_COUNT = 6;

/** Returns a function that gives a problem's `title`, and as `location` its GSTIN or its lines. */
export function useProblemText() {
  const {t} = useTranslation();

  function formatLineNumbers(lineNumbers) {
    const count = lineNumbers.length;
    return count > MAX_LISTED_LINE_COUNT
      ? t('gstReturns.problems.lineCount', {count})
      : t('gstReturns.problems.lines', {
          count,
          numbers: lineNumbers.join(', '),
        });
  }

  return ({code, gstin, lineNumbers}) => ({
    title: t(`gstReturns.problems.${code}.title`),
    location: gstin ?? formatLineNumbers(lineNumbers),
  });
}
