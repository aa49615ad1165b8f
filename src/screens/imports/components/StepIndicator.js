import {StyleSheet, View} from 'react-native';
import {AppText} from '~components';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {IMPORT_STEPS} from '~hooks/imports/useImportSteps';
import {isTextLarge, radii, spacing} from '~theme';

export const StepIndicator = ({step}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const currentIndex = IMPORT_STEPS.indexOf(step);
  const getBarColor = index =>
    index <= currentIndex ? colors.primary : colors.track;
  const summary = t('imports.stepOf', {
    number: currentIndex + 1,
    total: IMPORT_STEPS.length,
    name: t(`imports.steps.${step}`),
  });
  const showsEachName = !isTextLarge();

  return (
    <View accessible role="img" aria-label={summary} style={styles.indicator}>
      <View style={styles.steps}>
        {IMPORT_STEPS.map((name, index) => (
          <View key={name} style={styles.step}>
            <View style={[styles.bar, {backgroundColor: getBarColor(index)}]} />
            {showsEachName && (
              <AppText
                variant={name === step ? 'captionMedium' : 'caption'}
                color={name === step ? 'text' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit>
                {t(`imports.steps.${name}`)}
              </AppText>
            )}
          </View>
        ))}
      </View>
      {!showsEachName && <AppText variant="captionMedium">{summary}</AppText>}
    </View>
  );
};

const styles = StyleSheet.create({
  indicator: {gap: spacing.xs},
  steps: {flexDirection: 'row', gap: spacing.sm},
  step: {flex: 1, gap: spacing.xs},
  bar: {height: spacing.xs, borderRadius: radii.round},
});
