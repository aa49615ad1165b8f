import {Card, FormPageFrame, FormProvider} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useDocumentForm} from '~hooks/documents/useDocumentForm';
import {useEditorMenu} from '~hooks/documents/useEditorMenu';
import {ChargeSections} from './ChargeSections';
import {DocumentDateFields} from './DocumentDateFields';
import {EditorFooter} from './EditorFooter';
import {RecipientFields} from './RecipientFields';

// Holds the values apart from the page, so that a key press renders only what reads them.
const DocumentFormProvider = ({children, ...options}) => {
  const {form, totals} = useDocumentForm(options);

  return <FormProvider form={{...form, totals}}>{children}</FormProvider>;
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
  const taxTreatment = useFormSelector(form => form.totals.taxTreatment);
  const menuAction = useEditorMenu(type);

  return (
    <FormPageFrame
      title={title}
      actions={[menuAction]}
      footer={<EditorFooter issueLabel={issueStep.label} />}>
      <Card>
        <RecipientFields
          savedClientName={draft?.clientName}
          taxTreatment={taxTreatment}
        />
        <DocumentDateFields type={type} />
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
