import {formatMonth} from '@kaambahi/domain/dateFormats';
import {useNavigation} from '@react-navigation/native';
import {Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useIsDateFiled} from '~hooks/gstReturns/useGstReturns';
import {useClient} from '~hooks/clients/useClients';
import {useIssueWarning} from '~hooks/gstReturns/useIssueWarning';
import {useClosedMonths} from '~hooks/monthEnd/useClosedMonths';

/** Shows what GSTR-1 would list for a draft invoice, while it can still be edited. */
export const ReturnWarnings = ({draft, hidesDateWarning}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // Loads the client into the cache that getIssueWarning reads.
  useClient(draft.clientId);
  const isDateFiled = useIsDateFiled(draft.date);
  const isDateClosed = useClosedMonths().isClosed(draft.date);
  const getIssueWarning = useIssueWarning();
  const warning = getIssueWarning(draft);
  const editClientAction = {
    label: t('gstReturns.warnings.editClient'),
    onPress: () => navigation.navigate('ClientEditor', {id: draft.clientId}),
  };

  return (
    <>
      {(isDateClosed || isDateFiled) && !hidesDateWarning && (
        <Notice
          tone="warning"
          message={t(
            isDateClosed
              ? 'monthEnd.closed.draft'
              : 'gstReturns.warnings.filed',
            {
              month: formatMonth(draft.date),
            },
          )}
        />
      )}
      {warning && (
        <Notice
          tone="warning"
          title={warning.title}
          message={warning.message}
          action={warning.hasBuyerProblem && editClientAction}
        />
      )}
    </>
  );
};
