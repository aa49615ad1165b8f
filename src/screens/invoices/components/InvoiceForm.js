import {inheritsPoNumber} from '@kaambahi/domain/documents/poNumbers';
import {PoNumberField} from '~components/forms/PoNumberField';
import {useFormGetter, useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useIssueStep} from '~hooks/documents/useIssueStep';
import {useProject} from '~hooks/projects/useProjects';
import {DocumentForm} from '~screens/documents/components/editor/DocumentForm';
import {ProjectField} from '~screens/fields/ProjectField';
import {FormReturnWarnings} from '~screens/gstReturns/components/FormReturnWarnings';
import {TimesheetSwitch} from '~screens/timeBilling/components/TimesheetSwitch';

/** The PO number follows the project until the user types another. */
const OrderFields = () => {
  const {t} = useTranslation();
  const getForm = useFormGetter();
  const isPoRequired = useFormSelector(form => form.client?.poRequired);
  const {project} = useProject(useFormSelector(form => form.values.projectId));

  function followProject(id, nextProject) {
    const {values, setValue} = getForm();
    if (inheritsPoNumber(values, project?.poNumber)) {
      setValue('poNumber', nextProject?.poNumber ?? '');
    }
  }

  return (
    <>
      <ProjectField
        isOptional
        isClearable
        name="projectId"
        label={t('documents.links.project')}
        onChange={followProject}
      />
      <PoNumberField isOffered isRequired={isPoRequired} />
    </>
  );
};

export const InvoiceForm = props => {
  const issueStep = useIssueStep();

  return (
    <DocumentForm
      {...props}
      type="invoice"
      issueStep={issueStep}
      afterDates={<OrderFields />}
      afterTotals={
        <>
          <FormReturnWarnings />
          <TimesheetSwitch />
        </>
      }
    />
  );
};
