import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from '~context/TranslationContext';
import {sizes, spacing} from '~theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** Renders nothing unless `record` has a change in the offline queue. */
export const UnsentMarker = ({record}) => {
  const {t} = useTranslation();

  return record.isUnsent ? (
    <View style={styles.marker}>
      <Icon icon={CloudUpload} tone="warning" size={sizes.iconSmall} />
      <AppText variant="captionMedium" tone="warning">
        {t('common.unsent')}
      </AppText>
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  marker: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
