import {formatRate} from '@kaambahi/domain/figureFormats';
import {StyleSheet, View} from 'react-native';
import {AppText, Footnote, Section} from '~components';
import {LegendEntry} from '~components/charts/Legend';
import {RingChart} from '~components/charts/RingChart';
import {useRateColors} from '~components/charts/useRateColors';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';

/** `figures` are the `{label, value}` of the rate's numerator and of the remainder. */
export const RateSection = ({title, rate, figures, definition}) => {
  const {t} = useTranslation();
  const rateColors = useRateColors();
  const chartLabel = t('common.form.labelledValue', {
    label: title,
    value: rate === null ? t('reports.noRate') : formatRate(rate),
  });

  return (
    <Section title={title}>
      <View style={styles.row}>
        <RingChart label={chartLabel} rate={rate} />
        <View style={styles.figures}>
          {figures.map(({label, value}, index) => (
            <View key={label} accessible>
              <LegendEntry label={label} color={rateColors[index]} />
              <AppText variant="section">{value}</AppText>
            </View>
          ))}
        </View>
      </View>
      <Footnote>{definition}</Footnote>
    </Section>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
    rowGap: spacing.md,
  },
  figures: {flexGrow: 1, maxWidth: '100%', gap: spacing.sm},
});
