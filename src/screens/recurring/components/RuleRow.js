import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useRuleTotals} from '~hooks/recurring/useRecurringRules';
import {useRuleStatus} from '~hooks/recurring/useRuleStatus';

export const RuleRow = memo(({rule}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {total} = useRuleTotals(rule);
  const {pill, nextRunText} = useRuleStatus(rule);

  return (
    <ListRow
      title={rule.clientName}
      amount={total}
      currency={rule.currency}
      pill={pill}
      subtitle={t(`recurring.frequencies.${rule.frequency}`)}
      caption={nextRunText}
      onPress={() => navigation.navigate('RecurringRule', {id: rule.id})}
    />
  );
});
