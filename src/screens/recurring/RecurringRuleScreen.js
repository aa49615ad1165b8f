import {Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useRecurringRule} from '~hooks/recurring/useRecurringRules';
import {LatestInvoicesSection} from '~screens/documents/components/LatestInvoicesSection';
import {RuleCharges} from './components/RuleCharges';
import {RuleSummary} from './components/RuleSummary';
import {UpcomingRuns} from './components/UpcomingRuns';

export const RecurringRuleScreen = ({route}) => {
  const {t} = useTranslation();
  const {id} = route.params;
  const {rule, request} = useRecurringRule(id);

  return (
    <Page
      isCompact
      title={t('recurring.name')}
      subtitle={rule?.clientName}
      request={request}>
      <RuleSummary rule={rule} />
      {rule?.active && <UpcomingRuns rule={rule} />}
      <LatestInvoicesSection
        title={t('recurring.invoices.title')}
        filter={{recurringId: id}}
        listTitle={rule?.clientName}
        emptyMessage={t('recurring.invoices.empty')}
      />
      <RuleCharges rule={rule} />
    </Page>
  );
};
