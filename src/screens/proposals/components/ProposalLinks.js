import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import {Card} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {LinkRow} from '~screens/documents/components/detail/LinkRow';
import {ProjectLinkRow} from '~screens/documents/components/detail/ProjectLinkRow';

/** The invoice and the project that a proposal was converted to. */
export const ProposalLinks = ({invoice, projectId}) => {
  const {t} = useTranslation();

  if (!invoice && !projectId) {
    return null;
  }
  return (
    <Card isList>
      {invoice && (
        <LinkRow
          screen="Invoice"
          id={invoice.id}
          icon={ReceiptIndianRupee}
          kind={t('proposals.linkedInvoice')}
          name={invoice.number ?? t('documents.types.invoice.draft')}
        />
      )}
      {projectId && <ProjectLinkRow id={projectId} />}
    </Card>
  );
};
