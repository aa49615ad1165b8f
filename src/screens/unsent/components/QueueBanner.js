import {useNavigation, useRoute} from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {Banner} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useQueueStatus} from '~hooks/queue/useQueue';
import {useQueueRecovery} from '~hooks/queue/useQueueRecovery';
import {useAsyncPress} from '~hooks/useAsyncPress';
import {useIsOnline} from '~hooks/data/useIsOnline';

export const OfflineBanner = () => {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  return isOnline ? null : (
    <Banner
      tone="warning"
      icon={WifiOff}
      message={t('unsent.banner.offline')}
    />
  );
};

const UnreadableQueueBanner = () => {
  const {t} = useTranslation();
  const {handlePress} = useAsyncPress(useQueueRecovery());

  return (
    <Banner
      tone="danger"
      message={t('unsent.banner.unreadable')}
      onPress={handlePress}
    />
  );
};

/** Shows the queue's most urgent state to a signed-in member. */
export const QueueBanner = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isOnline = useIsOnline();
  const {isLoaded, isDelayed, unsentCount, refusedCount} = useQueueStatus();
  const isWaiting = unsentCount > 0 && (!isOnline || isDelayed);
  const openQueue = () => navigation.navigate('Unsent');

  if (!isLoaded) {
    return <UnreadableQueueBanner />;
  }
  if (route.name === 'Unsent' || (refusedCount === 0 && !isWaiting)) {
    return <OfflineBanner />;
  }
  return refusedCount > 0 ? (
    <Banner
      tone="danger"
      message={t('unsent.banner.refused', {count: refusedCount})}
      onPress={openQueue}
    />
  ) : (
    <Banner
      tone="warning"
      icon={isOnline ? CloudUpload : WifiOff}
      message={t(
        isOnline ? 'unsent.banner.unsent' : 'unsent.banner.offlineUnsent',
        {count: unsentCount},
      )}
      onPress={openQueue}
    />
  );
};
