import {getLocationName, isOverseas} from '@kaambahi/domain/clients';
import _ from 'lodash';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon, Touchable} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {sizes, spacing} from '~theme';

export const Party = ({label, party, onPress}) => {
  const {t} = useTranslation();
  const {name, billingAddress, gstin} = party;
  const details = _.compact([
    billingAddress,
    isOverseas(party) && getLocationName(party),
    gstin && t('documents.details.gstin', {gstin}),
  ]);

  return (
    <Touchable accessible onPress={onPress} style={styles.row}>
      <View style={styles.content}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="strong">{name}</AppText>
        {details.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {details.join('\n')}
          </AppText>
        )}
      </View>
      {onPress && <Icon icon={ChevronRight} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  content: {flex: 1},
});
