import {isDateLocked} from '@kaambahi/domain/gst/periods';
import {useIssueStep} from '~hooks/documents/useIssueStep';
import {usePeriodLocks} from '~hooks/gstReturns/useGstReturns';
import {DraftButtons} from '~screens/documents/components/detail/DraftButtons';

/** Issue is disabled in a closed or filed month, which ReturnWarnings explains. */
export const InvoiceDraftButtons = ({draft}) => {
  const issueStep = useIssueStep();
  const locks = usePeriodLocks();

  return (
    <DraftButtons
      draft={draft}
      issueStep={issueStep}
      isIssueDisabled={isDateLocked(draft.date, locks)}
    />
  );
};
