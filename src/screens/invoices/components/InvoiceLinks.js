import _ from 'lodash';
import Ban from 'lucide-react-native/icons/ban';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import {Card} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useDocument} from '~hooks/documents/useDocuments';
import {useRecurringRuleList} from '~hooks/recurring/useRecurringRules';
import {LinkRow} from '~screens/documents/components/detail/LinkRow';
import {ProjectLinkRow} from '~screens/documents/components/detail/ProjectLinkRow';
import {RuleLinkRow} from '~screens/recurring/components/RuleLinkRow';

/** The invoice's proposal, project and rules, and the invoices before and after it by Cancel and edit. */
export const InvoiceLinks = ({
  invoice: {
    id,
    sourceQuoteId,
    stage,
    stageIndex,
    projectId,
    recurringId,
    replacesId,
    replacementId,
    replacementNumber,
  },
}) => {
  const {t} = useTranslation();
  const {document: quote} = useDocument(sourceQuoteId);
  const {document: replaced} = useDocument(replacesId);
  const rules = useRecurringRuleList({templateDocId: id}).records;
  const ruleIds = _.compact([recurringId, ..._.map(rules, 'id')]);

  if (
    !_.some([replacesId, replacementId, sourceQuoteId, projectId, ...ruleIds])
  ) {
    return null;
  }
  return (
    <Card isList>
      {replacementId && (
        <LinkRow
          screen="Invoice"
          id={replacementId}
          icon={FilePen}
          kind={t('documents.links.replacement')}
          name={replacementNumber ?? t('documents.types.invoice.draft')}
        />
      )}
      {replacesId && (
        <LinkRow
          screen="Invoice"
          id={replacesId}
          icon={Ban}
          kind={t('documents.links.replaced')}
          name={replaced?.number}
        />
      )}
      {sourceQuoteId && (
        <LinkRow
          screen="Proposal"
          id={sourceQuoteId}
          icon={FileText}
          kind={
            stage
              ? t('contracts.stages.ofProposal', {
                  number: stageIndex + 1,
                  count: stage.stageCount,
                  name: stage.name,
                })
              : t('documents.types.quote.name')
          }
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
