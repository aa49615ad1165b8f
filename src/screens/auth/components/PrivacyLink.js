import {StyleSheet} from 'react-native';
import {AppText, Touchable} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useOpenPrivacyPolicy} from '~hooks/useOpenPrivacyPolicy';
import {sizes} from '~theme';

export const PrivacyLink = () => {
  const {t} = useTranslation();
  const openPrivacyPolicy = useOpenPrivacyPolicy();

  return (
    <Touchable role="link" onPress={openPrivacyPolicy} style={styles.link}>
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {t('links.privacyPolicy')}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  label: {textDecorationLine: 'underline'},
});
