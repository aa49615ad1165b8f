import {useTranslation} from '~context/TranslationContext';

const TONES = {
  certain: 'success',
  recorded: 'info',
  possible: 'warning',
  unmatched: 'neutral',
  confirmed: 'success',
  ignored: 'neutral',
};

function getDepositState({status, suggestions: [best]}) {
  if (status !== 'open') {
    return status;
  }
  if (!best?.isCertain) {
    return best ? 'possible' : 'unmatched';
  }
  return best.kind === 'recorded' ? 'recorded' : 'certain';
}

export function useDepositPill(line) {
  const {t} = useTranslation();
  const state = getDepositState(line);
  return {
    label: t(`bankLines.pills.${state}`, {count: line.suggestions.length}),
    tone: TONES[state],
  };
}
