import {useRuleTotals} from '~hooks/recurring/useRecurringRules';
import {DocumentLines} from '~screens/documents/components/detail/DocumentLines';
import {DocumentTerms} from '~screens/documents/components/detail/DocumentTerms';

export const RuleCharges = ({rule}) => {
  const totals = useRuleTotals(rule);

  return (
    <>
      <DocumentLines document={totals} />
      <DocumentTerms document={rule.template} />
    </>
  );
};
