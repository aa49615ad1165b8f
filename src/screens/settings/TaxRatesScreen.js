import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, IconButton, ListRow, Notice, Page, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useTaxRates} from '~hooks/settings/useTaxRates';
import {spacing} from '~theme';
import {TaxRateSheet} from './components/TaxRateSheet';

export const TaxRatesScreen = () => {
  const {t} = useTranslation();
  const {taxRates, suggestedRates, isSaving, addRate, removeRate} =
    useTaxRates();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Page
      title={t('settings.taxRates.title')}
      subtitle={t('settings.taxRates.subtitle')}
      createLabel={t('settings.taxRates.new')}
      onCreate={() => setIsSheetOpen(true)}>
      <Section isList title={t('settings.taxRates.inUse')}>
        {taxRates.map(rate => (
          <ListRow
            key={rate}
            title={t('settings.taxRates.name', {rate})}
            trailing={
              <IconButton
                icon={Trash}
                color="textSecondary"
                label={t('settings.taxRates.remove', {rate})}
                isDisabled={isSaving || taxRates.length === 1}
                onPress={() => removeRate(rate)}
              />
            }
          />
        ))}
      </Section>
      {suggestedRates.length > 0 && (
        <Section title={t('settings.taxRates.suggested')}>
          <View style={styles.suggestions}>
            {suggestedRates.map(rate => (
              <Button
                key={rate}
                variant="secondary"
                label={`+ ${rate}%`}
                aria-label={t('settings.taxRates.add', {rate})}
                isDisabled={isSaving}
                style={styles.suggestion}
                onPress={() => addRate(rate)}
              />
            ))}
          </View>
        </Section>
      )}
      <Notice message={t('settings.taxRates.effect')} />
      {isSheetOpen && (
        <TaxRateSheet onAdd={addRate} onClose={() => setIsSheetOpen(false)} />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  suggestions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  suggestion: {minWidth: '30%', paddingHorizontal: spacing.xs},
});
