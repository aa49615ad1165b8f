import {StyleSheet, View} from 'react-native';
import {AppText, TextButton} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';

export const SelectAllBar = ({hint, onPress}) => {
  const {t} = useTranslation();

  return (
    <View style={styles.bar}>
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {hint}
      </AppText>
      <TextButton label={t('toBill.selectAll')} onPress={onPress} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  hint: {flex: 1},
});
