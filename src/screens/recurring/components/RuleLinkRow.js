import {getRuleStatus} from '@kaambahi/domain/recurring/rules';
import Repeat from 'lucide-react-native/icons/repeat';
import {useTranslation} from '~context/TranslationContext';
import {useRecurringRule} from '~hooks/recurring/useRecurringRules';
import {LinkRow} from '~screens/documents/components/detail/LinkRow';

export const RuleLinkRow = ({id}) => {
  const {t} = useTranslation();
  const {rule} = useRecurringRule(id);
  const subtitle =
    rule &&
    [
      t(`recurring.frequencies.${rule.frequency}`),
      t(`recurring.status.${getRuleStatus(rule)}`),
    ].join(' · ');

  return (
    <LinkRow
      screen="RecurringRule"
      id={id}
      icon={Repeat}
      kind={t('recurring.name')}
      subtitle={subtitle}
    />
  );
};
