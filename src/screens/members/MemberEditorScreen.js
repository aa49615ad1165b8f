import {Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useMember} from '~hooks/members/useMembers';
import {MemberForm} from './components/MemberForm';

export const MemberEditorScreen = ({route: {params}}) => {
  const {t} = useTranslation();
  const {member, request} = useMember(params?.id);

  return request.hasData ? (
    <MemberForm member={member} />
  ) : (
    <Page isCompact title={t('members.edit')} request={request} />
  );
};
