import {isErased} from '@kaambahi/domain/members/erasure';
import _ from 'lodash';
import Pencil from 'lucide-react-native/icons/pencil';
import {Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {usePendingDeletionRequests} from '~hooks/members/useDeletionRequests';
import {useMember} from '~hooks/members/useMembers';
import {MemberDetails} from './components/MemberDetails';

export const MemberScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {id} = route.params;
  const {member, request} = useMember(id);
  const {deletionRequests} = usePendingDeletionRequests();
  const deletionRequest = _.find(deletionRequests, {memberId: id});
  const isEditable = Boolean(member) && !isErased(member) && !deletionRequest;

  return (
    <Page
      title={t('members.detailTitle')}
      request={request}
      actions={[
        isEditable && {
          icon: Pencil,
          label: t('members.edit'),
          onPress: () => navigation.navigate('MemberEditor', {id}),
        },
      ]}>
      <MemberDetails
        member={member}
        deletionRequest={deletionRequest}
        isEditable={isEditable}
      />
    </Page>
  );
};
