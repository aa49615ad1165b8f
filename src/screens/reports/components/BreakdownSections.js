import {hasFinanceRole} from '@kaambahi/domain/roles';
import _ from 'lodash';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Footnote, Section, TextButton} from '~components';
import {Legend} from '~components/charts/Legend';
import {StackedBar} from '~components/charts/StackedBar';
import {useRateColors} from '~components/charts/useRateColors';
import {useTranslation} from '~context/TranslationContext';
import {useCurrentMember} from '~hooks/useSession';
import {isTextLarge, spacing} from '~theme';

const INITIAL_ROW_COUNT = 8;
const PAGE_SIZE = 25;

const BarRow = ({name, figure, caption, ...barProps}) => (
  <View accessible style={styles.row}>
    <View style={!isTextLarge() && styles.heading}>
      <AppText variant="bodyMedium" numberOfLines={2} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="strong">{figure}</AppText>
    </View>
    <StackedBar {...barProps} />
    <Footnote>{caption}</Footnote>
  </View>
);

const BarSection = ({title, rows, seriesLabels, toBar}) => {
  const {t} = useTranslation();
  const rateColors = useRateColors();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // The server lists the largest row first.
  const maxValue = _.sum(toBar(rows[0]).values);

  return (
    <Section title={title}>
      <Legend labels={seriesLabels} seriesColors={rateColors} />
      {rows.slice(0, rowCount).map(row => (
        <BarRow
          key={String(row.id)}
          name={row.name ?? t('reports.unassigned')}
          maxValue={maxValue}
          seriesColors={rateColors}
          {...toBar(row)}
        />
      ))}
      {rows.length > rowCount && (
        <TextButton
          label={t('reports.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
};

/** Bar charts by member and by project. `toBar(row)` returns `{figure, caption, values}`. */
export const BreakdownSections = ({report, ...chartProps}) => {
  const {t} = useTranslation();
  const member = useCurrentMember();

  return (
    <>
      {hasFinanceRole(member) && (
        <BarSection
          title={t('reports.byMember')}
          rows={report.members}
          {...chartProps}
        />
      )}
      <BarSection
        title={t('reports.byProject')}
        rows={report.projects}
        {...chartProps}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: {gap: spacing.xs, paddingTop: spacing.xs},
  heading: {flexDirection: 'row', gap: spacing.md},
  name: {flexGrow: 1, flexShrink: 1},
});
