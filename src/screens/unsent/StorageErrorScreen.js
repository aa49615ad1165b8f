import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useEffect} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {EmptyState} from '~components';
import {useDevice} from '~context/DeviceContext';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';

/** Stands in for the whole app while the stored session cannot be read. */
export const StorageErrorScreen = ({onRetry}) => {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const {hideSplash} = useDevice();

  useEffect(() => {
    hideSplash();
  }, [hideSplash]);

  return (
    <View style={[styles.screen, {backgroundColor: colors.background}]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        message={t('common.errors.storage_read_failed')}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
});
