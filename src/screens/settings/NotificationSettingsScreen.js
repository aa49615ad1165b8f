import _ from 'lodash';
import {AppText, Page, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useNotificationSettings} from '~hooks/settings/useNotificationSettings';
import {useCurrentMember} from '~hooks/useSession';
import {SettingSwitch} from './components/SettingSwitch';

export const NotificationSettingsScreen = () => {
  const {t} = useTranslation();
  const {email} = useCurrentMember();
  const {settings, request, updateSettings} = useNotificationSettings();

  return (
    <Page
      title={t('settings.notifications.title')}
      subtitle={t('settings.notifications.subtitle')}
      request={request}>
      <Section title={t('settings.notifications.byEmail')}>
        <SettingSwitch
          label={t('settings.notifications.digest')}
          hint={t('settings.notifications.digestHint', {email})}
          value={settings?.digestEnabled}
          onSave={digestEnabled => updateSettings({digestEnabled})}
        />
      </Section>
      <Section title={t('settings.notifications.inApp')}>
        {_.map(settings?.kinds, (isEnabled, kind) => (
          <SettingSwitch
            key={kind}
            label={t(`settings.notifications.kinds.${kind}`)}
            value={isEnabled}
            onSave={isOn => updateSettings({kinds: {[kind]: isOn}})}
          />
        ))}
        <AppText variant="caption" color="textSecondary">
          {t('settings.notifications.alwaysOn')}
        </AppText>
      </Section>
    </Page>
  );
};
