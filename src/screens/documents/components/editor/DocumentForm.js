import {Card, FormPage} from '~components';
import {ChargeSections} from './ChargeSections';
import {DocumentDateFields} from './DocumentDateFields';
import {EditorFooter} from './EditorFooter';
import {RecipientFields} from './RecipientFields';
import {useDocumentForm} from '~hooks/documents/useDocumentForm';

/**
 * The editor of every document type. `issueStep` has the shape that useIssueStep
 * returns. A type adds its own parts as `afterDates`, `beforeLines`, `afterTotals`
 * and `afterTerms`.
 */
export const DocumentForm = ({
  type,
  title,
  draft,
  initialClient,
  initialProjectId,
  issueStep,
  afterDates,
  beforeLines,
  afterTotals,
  afterTerms,
}) => {
  const {form, totals} = useDocumentForm({
    type,
    draft,
    initialClient,
    initialProjectId,
    issueStep,
  });

  return (
    <FormPage
      form={form}
      title={title}
      footer={<EditorFooter totals={totals} issueLabel={issueStep.label} />}>
      <Card>
        <RecipientFields
          savedClientName={draft?.clientName}
          taxTreatment={totals.taxTreatment}
        />
        <DocumentDateFields type={type} />
        {afterDates}
      </Card>
      {beforeLines}
      <ChargeSections totals={totals} afterTotals={afterTotals} />
      {afterTerms}
    </FormPage>
  );
};
