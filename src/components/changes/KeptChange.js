import _ from 'lodash';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {radii, spacing} from '~theme';
import {AppText} from '../content/AppText';
import {useChangeText} from './useChangeText';

export const KeptChange = ({change}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {label, mine, theirs} = useChangeText(change);

  return (
    <View accessible style={[styles.box, {backgroundColor: colors.background}]}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="bodyMedium">{theirs}</AppText>
      {!_.isNil(change.mine) && (
        <AppText variant="caption" color="textSecondary">
          {t('changes.previous', {value: mine})}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {gap: spacing.xxs, padding: spacing.md, borderRadius: radii.control},
});
