import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {ListPage} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {usePendingDeletionRequests} from '~hooks/members/useDeletionRequests';
import {DeletionRequestRow} from './components/DeletionRequestRow';

export const DeletionRequestsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {deletionRequests, request} = usePendingDeletionRequests();

  return (
    <ListPage
      title={t('deletionRequests.list.title')}
      subtitle={t('deletionRequests.list.subtitle')}
      list={{records: deletionRequests, request}}
      renderRow={deletionRequest => (
        <DeletionRequestRow deletionRequest={deletionRequest} />
      )}
      empty={{
        icon: ShieldCheck,
        message: t('deletionRequests.list.empty'),
        action: {
          label: t('deletionRequests.list.chooseMember'),
          onPress: () => navigation.navigate('Members'),
        },
      }}
    />
  );
};
