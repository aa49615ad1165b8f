import {Card, FormPageFrame, FormProvider} from '~components';
import {useDocumentForm} from '~hooks/documents/useDocumentForm';
import {useEditorMenu} from '~hooks/documents/useEditorMenu';
import {ChargeSections} from './ChargeSections';
import {DocumentDateFields} from './DocumentDateFields';
import {EditorFooter} from './EditorFooter';
import {RecipientFields} from './RecipientFields';
import {SupplyFields} from './SupplyFields';

// Holds the values apart from the page, so that a key press renders only what reads them.
const DocumentFormProvider = ({children, ...options}) => {
  const {form, totals, client} = useDocumentForm(options);

  return (
    <FormProvider form={{...form, totals, client}}>{children}</FormProvider>
  );
};

const EditorPage = ({
  type,
  title,
  draft,
  issueStep,
  afterDates,
  beforeLines,
  afterTotals,
}) => {
  const menuAction = useEditorMenu(type);

  return (
    <FormPageFrame
      title={title}
      actions={[menuAction]}
      footer={<EditorFooter issueLabel={issueStep.label} />}>
      <Card>
        <RecipientFields savedClientName={draft?.clientName} />
        <DocumentDateFields type={type} />
        <SupplyFields type={type} draft={draft} />
        {afterDates}
      </Card>
      {beforeLines}
      <ChargeSections afterTotals={afterTotals} />
    </FormPageFrame>
  );
};

/**
 * The editor of every document type. `issueStep` has the shape that useIssueStep
 * returns. A type adds its own parts as `afterDates`, `beforeLines` and `afterTotals`.
 */
export const DocumentForm = props => (
  <DocumentFormProvider {...props}>
    <EditorPage {...props} />
  </DocumentFormProvider>
);
