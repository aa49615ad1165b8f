import {formatMonth} from '@kaambahi/domain/dateFormats';
import {
  findDocumentProblems,
  findSellerProblems,
  isBuyerProblem,
} from '@kaambahi/domain/gst/problems';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Notice} from '~components';
import {useIsDateFiled} from '~hooks/gstReturns/useGstReturns';
import {useClient} from '~hooks/useClients';
import {useOrganisation} from '~hooks/useSession';
import {useProblemText} from '../useProblemText';

/** Shows what GSTR-1 would list for a draft invoice, while it can still be edited. */
export const ReturnWarnings = ({draft: {clientId, date, lines}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {gstin: sellerGstin} = useOrganisation();
  const {client} = useClient(clientId);
  const isDateFiled = useIsDateFiled(date);
  const getProblemText = useProblemText();

  if (!sellerGstin) {
    return null;
  }
  const problems = [
    ...findSellerProblems(sellerGstin),
    ...findDocumentProblems({sellerGstin, buyerGstin: client?.gstin, lines}),
  ];
  const editClientAction = {
    label: t('gstReturns.warnings.editClient'),
    onPress: () => navigation.navigate('ClientEditor', {id: clientId}),
  };

  return (
    <>
      {isDateFiled && (
        <Notice
          tone="warning"
          message={t('gstReturns.warnings.filed', {month: formatMonth(date)})}
        />
      )}
      {problems.length > 0 && (
        <Notice
          tone="warning"
          title={t('gstReturns.warnings.title')}
          message={problems
            .map(problem =>
              t('gstReturns.warnings.problem', getProblemText(problem)),
            )
            .join('\n')}
          action={problems.some(isBuyerProblem) && editClientAction}
        />
      )}
    </>
  );
};
