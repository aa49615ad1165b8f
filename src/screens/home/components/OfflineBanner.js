import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {Banner} from '~components';
import {useIsOnline} from '~hooks/useIsOnline';

export const OfflineBanner = () => {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  return isOnline ? null : (
    <Banner tone="warning" icon={WifiOff} message={t('home.offline')} />
  );
};
