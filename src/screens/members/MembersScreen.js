import _ from 'lodash';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {ListPage} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useMemberDirectory} from '~hooks/members/useMemberDirectory';
import {MemberRow} from './components/MemberRow';

export const MembersScreen = ({navigation}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const [filterKey, setFilterKey] = useState('active');
  const {list, counts} = useMemberDirectory(filterKey, query);
  const inviteAction = {
    label: t('members.invite'),
    onPress: () => navigation.navigate('MemberEditor'),
  };
  const options = _.map(counts, (count, value) => ({
    value,
    count,
    label: t(`members.statuses.${value}`),
  }));

  return (
    <ListPage
      title={t('members.title')}
      subtitle={t('members.subtitle')}
      createLabel={inviteAction.label}
      onCreate={inviteAction.onPress}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('members.search'),
      }}
      filter={{options, value: filterKey, onChange: setFilterKey}}
      list={list}
      renderRow={member => <MemberRow member={member} />}
      empty={{icon: Users, message: t('members.empty'), action: inviteAction}}
    />
  );
};
