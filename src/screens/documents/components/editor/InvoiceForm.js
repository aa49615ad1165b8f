import Repeat from 'lucide-react-native/icons/repeat';
import {useTranslation} from 'react-i18next';
import {SubmitButton} from '~components';
import {ProjectField} from '~screens/projects/components/ProjectField';
import {useIssueStep} from '../../useIssueStep';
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
      afterTerms={
        <SubmitButton
          intent="recurring"
          variant="quiet"
          icon={Repeat}
          label={t('recurring.make')}
        />
      }
    />
  );
};
