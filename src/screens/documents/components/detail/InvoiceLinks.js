import _ from 'lodash';
import FileText from 'lucide-react-native/icons/file-text';
import {Card} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useRecurringRuleList} from '~hooks/recurring/useRecurringRules';
import {useDocument} from '~hooks/documents/useDocuments';
import {RuleLinkRow} from '~screens/recurring/components/RuleLinkRow';
import {LinkRow} from './LinkRow';
import {ProjectLinkRow} from './ProjectLinkRow';

/** The invoice's proposal and project, the rule that made it, and the rules made from it. */
export const InvoiceLinks = ({
  invoice: {id, sourceQuoteId, projectId, recurringId},
}) => {
  const {t} = useTranslation();
  const {document: quote} = useDocument(sourceQuoteId);
  const rules = useRecurringRuleList({templateDocId: id}).records;
  const ruleIds = _.compact([recurringId, ..._.map(rules, 'id')]);

  if (!sourceQuoteId && !projectId && ruleIds.length === 0) {
    return null;
  }
  return (
    <Card isList>
      {sourceQuoteId && (
        <LinkRow
          screen="Proposal"
          id={sourceQuoteId}
          icon={FileText}
          kind={t('documents.types.quote.name')}
          name={quote?.number}
        />
      )}
      {projectId && <ProjectLinkRow id={projectId} />}
      {ruleIds.map(ruleId => (
        <RuleLinkRow key={ruleId} id={ruleId} />
      ))}
    </Card>
  );
};
