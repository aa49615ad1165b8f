import {StyleSheet, View} from 'react-native';
import {AppText, Icon, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';

/** Lists the `{title, facts}` at `translationKey`, with `icon` as the bullet. */
export const FactSection = ({translationKey, icon, tone}) => {
  const {t} = useTranslation();
  const {title, facts} = t(translationKey, {returnObjects: true});

  return (
    <Section title={title}>
      {facts.map(fact => (
        <View key={fact} style={styles.row}>
          <Icon icon={icon} tone={tone} />
          <AppText style={styles.text}>{fact}</AppText>
        </View>
      ))}
    </Section>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  text: {flex: 1},
});
