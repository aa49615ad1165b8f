import {useTranslation} from '~context/TranslationContext';
import {FormReturnWarnings} from '~screens/gstReturns/components/FormReturnWarnings';
import {ProjectField} from '~screens/projects/components/ProjectField';
import {TimesheetSwitch} from '~screens/timeBilling/components/TimesheetSwitch';
import {useIssueStep} from '~hooks/documents/useIssueStep';
import {DocumentForm} from './DocumentForm';

export const InvoiceForm = props => {
  const {t} = useTranslation();
  const issueStep = useIssueStep();

  return (
    <DocumentForm
      {...props}
      type="invoice"
      issueStep={issueStep}
      afterDates={
        <ProjectField
          isOptional
          isClearable
          name="projectId"
          label={t('documents.links.project')}
        />
      }
      afterTotals={
        <>
          <FormReturnWarnings />
          <TimesheetSwitch />
        </>
      }
    />
  );
};
