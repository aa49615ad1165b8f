import {getIndiaDate} from '@kaambahi/domain/calendar';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {useNavigation} from '@react-navigation/native';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useMemberName} from '~hooks/members/useMembers';

export const DeletionRequestRow = ({deletionRequest}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getMemberName = useMemberName();
  const {memberId, requesterId, eraseAfter} = deletionRequest;
  const name = getMemberName(memberId);
  const date = formatDate(getIndiaDate(eraseAfter));

  return (
    <ListRow
      showsChevron
      avatarName={name}
      title={name}
      pill={{label: t('deletionRequests.list.due', {date}), tone: 'warning'}}
      subtitle={
        requesterId === memberId
          ? t('deletionRequests.list.ownRequest')
          : t('deletionRequests.list.requestedBy', {
              name: getMemberName(requesterId),
            })
      }
      onPress={() => navigation.navigate('Member', {id: memberId})}
    />
  );
};
