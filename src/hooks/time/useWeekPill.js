import {useTranslation} from '~context/TranslationContext';

const STATUS_TONES = {
  open: 'neutral',
  submitted: 'info',
  approved: 'success',
  rejected: 'danger',
};

export function useWeekPill({status}) {
  const {t} = useTranslation();
  return {label: t(`timesheet.statuses.${status}`), tone: STATUS_TONES[status]};
}
