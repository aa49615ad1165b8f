import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import {EmptyState, RequestState, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useDocumentList} from '~hooks/documents/useDocuments';
import {DocumentRow} from '~screens/documents/components/DocumentRow';

const MAX_ROW_COUNT = 3;

export const OverdueInvoicesSection = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {records, request} = useDocumentList({type: 'invoice', overdue: true});
  const longestOverdue = _.take(_.sortBy(records, 'dueDate'), MAX_ROW_COUNT);
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('Invoices', {filterKey: 'overdue'}),
  };
  const createAction = {
    label: t('home.overdue.newInvoice'),
    onPress: () => navigation.navigate('DocumentEditor', {type: 'invoice'}),
  };

  return (
    <Section
      isList
      title={t('home.overdue.title')}
      action={records.length > 0 && seeAllAction}>
      {!request.hasData && <RequestState isCompact request={request} />}
      {request.hasData && records.length === 0 && (
        <EmptyState
          isCompact
          icon={ReceiptIndianRupee}
          message={t('home.overdue.empty')}
          action={createAction}
        />
      )}
      {longestOverdue.map(invoice => (
        <DocumentRow key={invoice.id} showsBalance document={invoice} />
      ))}
    </Section>
  );
};
