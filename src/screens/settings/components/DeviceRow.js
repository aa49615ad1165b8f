import {getIndiaDate} from '@kaambahi/domain/calendar';
import {formatDate, formatInstant} from '@kaambahi/domain/dateFormats';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {IconButton, ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const DeviceRow = ({device, onSignOut}) => {
  const {t} = useTranslation();
  const name = device.deviceName ?? t('settings.devices.unnamed');
  const subtitle = device.isCurrent
    ? t('settings.devices.signedIn', {
        date: formatDate(getIndiaDate(device.createdAt)),
      })
    : t('settings.devices.lastUsed', {time: formatInstant(device.refreshedAt)});

  return (
    <ListRow
      icon={Smartphone}
      iconTone={device.isCurrent ? 'success' : 'neutral'}
      title={name}
      subtitle={subtitle}
      trailing={
        <IconButton
          icon={LogOut}
          color="danger"
          label={t('settings.devices.signOutOne', {name})}
          onPress={onSignOut}
        />
      }
    />
  );
};
