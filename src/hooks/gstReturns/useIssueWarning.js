import {isBuyerProblem, isCodeNotice} from '@kaambahi/domain/gst/problems';
import {useTranslation} from '~context/TranslationContext';
import {useDraftProblems} from '~hooks/gstReturns/useDraftProblems';
import {useProblemText} from './useProblemText';

/** Returns a function that describes the problems of a draft invoice, or gives null if it has none. */
export function useIssueWarning() {
  const {t} = useTranslation();
  const findDraftProblems = useDraftProblems();
  const getProblemText = useProblemText();

  return function getIssueWarning(draft) {
    const problems = findDraftProblems(draft);
    if (problems.length === 0) {
      return null;
    }
    return {
      title: t(
        problems.every(isCodeNotice)
          ? 'gstReturns.warnings.omittedTitle'
          : 'gstReturns.warnings.title',
      ),
      message: problems
        .map(problem =>
          t('gstReturns.warnings.problem', getProblemText(problem)),
        )
        .join('\n'),
      hasBuyerProblem: problems.some(isBuyerProblem),
    };
  };
}
