import {formatRupees} from '@kaambahi/domain/money';
import {useTranslation} from '~context/TranslationContext';

const TONES = {
  certain: 'success',
  recorded: 'info',
  possible: 'warning',
  unmatched: 'neutral',
  confirmed: 'success',
  ignored: 'neutral',
  restIgnored: 'neutral',
};

function getDepositState({
  status,
  amount,
  unmatchedAmount,
  suggestions: [best],
}) {
  if (status === 'ignored' && unmatchedAmount !== amount) {
    return 'restIgnored';
  }
  if (status !== 'open') {
    return status;
  }
  if (!best) {
    return 'unmatched';
  }
  if (best.isSameTransfer || (best.isCertain && best.kind === 'recorded')) {
    return 'recorded';
  }
  return best.isCertain ? 'certain' : 'possible';
}

export function useDepositPill(line) {
  const {t} = useTranslation();
  const state = getDepositState(line);
  return {
    label: t(`bankLines.pills.${state}`, {
      count: line.suggestions.length,
      amount: formatRupees(line.unmatchedAmount),
    }),
    tone: TONES[state],
  };
}
