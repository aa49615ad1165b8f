import {Card, FormPage} from '~components';
import {useDocumentForm} from '~hooks/documents/useDocumentForm';
import {useEditorMenu} from '~hooks/documents/useEditorMenu';
import {ChargeSections} from './ChargeSections';
import {DocumentDateFields} from './DocumentDateFields';
import {EditorFooter} from './EditorFooter';
import {RecipientFields} from './RecipientFields';

/**
 * The editor of every document type. `issueStep` has the shape that useIssueStep
 * returns. A type adds its own parts as `afterDates`, `beforeLines` and `afterTotals`.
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
}) => {
  const {form, totals} = useDocumentForm({
    type,
    draft,
    initialClient,
    initialProjectId,
    issueStep,
  });
  const menuAction = useEditorMenu(form, type);

  return (
    <FormPage
      form={form}
      title={title}
      actions={[menuAction]}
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
    </FormPage>
  );
};
