import {useIssueStep} from '../../useIssueStep';
import {DocumentForm} from './DocumentForm';

export const InvoiceForm = props => {
  const issueStep = useIssueStep();

  return <DocumentForm {...props} type="invoice" issueStep={issueStep} />;
};
