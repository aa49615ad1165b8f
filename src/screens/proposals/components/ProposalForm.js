import {DocumentForm} from '~screens/documents/components/editor/DocumentForm';
import {useSendStep} from '~hooks/proposals/useSendStep';
import {IntroField} from './IntroField';

export const ProposalForm = props => {
  const sendStep = useSendStep();

  return (
    <DocumentForm
      {...props}
      type="quote"
      issueStep={sendStep}
      beforeLines={<IntroField />}
    />
  );
};
