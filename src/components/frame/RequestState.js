import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {useErrorMessage} from '~hooks/useErrorMessage';
import {spacing} from '~theme';
import {EmptyState} from '../content/EmptyState';
import {Notice} from '../content/Notice';

// A retry would get the same response.
const FINAL_ERROR_CODES = ['not_found', 'forbidden'];

export const LoadingState = ({size = 'large'}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      size={size}
      color={colors.primary}
      style={styles.spinner}
    />
  );
};

/** The loading, offline or error state of a request that has no data. Use `isCompact` inside a card. */
export const RequestState = ({
  request: {isLoading, error, reload},
  isCompact,
}) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const action = {label: t('common.retry'), onPress: reload};

  if (isLoading || !error) {
    return <LoadingState />;
  }
  return error.code === 'offline' ? (
    <EmptyState
      isCompact={isCompact}
      icon={WifiOff}
      message={t('common.notCached')}
      action={action}
    />
  ) : (
    <EmptyState
      isCompact={isCompact}
      icon={CircleAlert}
      tone="danger"
      message={getErrorMessage(error)}
      action={FINAL_ERROR_CODES.includes(error.code) ? null : action}
    />
  );
};

// The frame's banner reports being offline, which is enough for data that was synced and is complete.
export const hasRefreshNotice = request =>
  Boolean(
    request?.hasData &&
    request.error &&
    (request.error.code !== 'offline' ||
      request.isPartial ||
      request.isSnapshot),
  );

/** Reports that cached data could not be refreshed or completed. */
export const RefreshNotice = ({request, style}) => {
  const {t} = useTranslation();

  if (!hasRefreshNotice(request)) {
    return null;
  }
  if (request.error.code === 'offline' && request.isPartial) {
    return (
      <Notice
        tone="neutral"
        icon={WifiOff}
        message={t('common.partlyCached')}
        style={style}
      />
    );
  }
  return (
    <Notice
      tone="neutral"
      message={t('common.refreshFailed')}
      action={{label: t('common.retry'), onPress: request.reload}}
      style={style}
    />
  );
};

const styles = StyleSheet.create({
  spinner: {flexGrow: 1, padding: spacing.xl},
});
