import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {Button, EmptyState, RequestState, Section} from '~components';
import {RefreshNotice} from '~components/frame/RequestState';
import {useTranslation} from '~context/TranslationContext';
import {useSignedInDevices} from '~hooks/settings/useSignedInDevices';
import {useSignOut} from '~hooks/auth/useSignOut';
import {DeviceRow} from './DeviceRow';

export const DevicesTab = () => {
  const {t} = useTranslation();
  const signOut = useSignOut();
  const {
    request,
    currentDevice,
    otherDevices,
    signOutDevice,
    signOutOtherDevices,
  } = useSignedInDevices();

  if (!request.hasData) {
    return <RequestState request={request} />;
  }
  return (
    <>
      <RefreshNotice request={request} />
      <Section isList title={t('settings.devices.current')}>
        <DeviceRow device={currentDevice} onSignOut={signOut} />
      </Section>
      <Section isList title={t('settings.devices.others')}>
        {otherDevices.map(device => (
          <DeviceRow
            key={device.id}
            device={device}
            onSignOut={() => signOutDevice(device.id)}
          />
        ))}
        {otherDevices.length === 0 && (
          <EmptyState
            isCompact
            icon={ShieldCheck}
            message={t('settings.devices.empty')}
          />
        )}
      </Section>
      {otherDevices.length > 1 && (
        <Button
          variant="secondary"
          label={t('settings.devices.signOutAll')}
          onPress={signOutOtherDevices}
        />
      )}
    </>
  );
};
