import {expandMonths} from '@kaambahi/domain/recurring/monthTokens';
import {Deferred} from '~components';
import {useRuleTotals} from '~hooks/recurring/useRecurringRules';
import {DocumentLines} from '~screens/documents/components/detail/DocumentLines';
import {DocumentTerms} from '~screens/documents/components/detail/DocumentTerms';

export const RuleCharges = ({rule}) => {
  const totals = useRuleTotals(rule);
  const date = rule.nextRunDate ?? rule.lastRunDate ?? rule.startDate;
  const lines = expandMonths(totals.lines, date);

  return (
    <>
      <DocumentLines document={{...totals, lines}} />
      <Deferred>
        <DocumentTerms document={rule.template} />
      </Deferred>
    </>
  );
};
