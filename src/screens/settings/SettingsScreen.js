import {ADMIN_ROLES, ALL_ROLES} from '@kaambahi/domain/roles';
import _ from 'lodash';
import {useState} from 'react';
import {Page, Tabs} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useSession} from '~hooks/useSession';
import {DevicesTab} from './components/DevicesTab';
import {OrganisationTab} from './components/OrganisationTab';
import {ProfileTab} from './components/ProfileTab';
import {TeamTab} from './components/TeamTab';

const TABS = [
  {key: 'profile', Content: ProfileTab, roles: ALL_ROLES},
  {key: 'devices', Content: DevicesTab, roles: ALL_ROLES},
  {key: 'organisation', Content: OrganisationTab, roles: ADMIN_ROLES},
  {key: 'team', Content: TeamTab, roles: ADMIN_ROLES},
];

export const SettingsScreen = () => {
  const {t} = useTranslation();
  const {member, organisation} = useSession();
  const [selectedKey, setSelectedKey] = useState('profile');
  const tabs = TABS.filter(({roles}) => roles.includes(member.role));
  const tab = _.find(tabs, {key: selectedKey}) ?? tabs[0];

  return (
    <Page title={t('settings.title')} subtitle={organisation.name}>
      <Tabs
        options={tabs.map(({key}) => ({
          value: key,
          label: t(`settings.tabs.${key}`),
        }))}
        value={tab.key}
        onChange={setSelectedKey}
      />
      <tab.Content />
    </Page>
  );
};
