import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {TextButton} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';

const PURPOSES = ['firstPassword', 'reset'];

export const PasswordLinks = ({email}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.links}>
      {PURPOSES.map(purpose => (
        <TextButton
          key={purpose}
          label={t(`auth.${purpose}.link`)}
          onPress={() => navigation.navigate('RequestCode', {purpose, email})}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.sm,
  },
});
