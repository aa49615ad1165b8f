import {formatPeriod} from '@kaambahi/domain/gst/periods';
import FileCheck from 'lucide-react-native/icons/file-check';
import {EmptyState, ListRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {Footnote} from '~screens/reports/components/Footnote';
import {SectionTotals} from './SectionTotals';
import {TaxRows} from './TaxRows';

export const ReturnFigures = ({summary}) => {
  const {t} = useTranslation();
  const {
    period,
    filing,
    totals,
    sections,
    hsnSections,
    series,
    excludedCounts,
  } = summary;
  const emptyKey =
    filing.status === 'open' ? 'gstReturns.nilReturn' : 'gstReturns.empty';

  return (
    <>
      {series.length === 0 ? (
        <EmptyState
          icon={FileCheck}
          message={t(emptyKey, {period: formatPeriod(period)})}
        />
      ) : (
        <>
          <Section title={t('gstReturns.totals')}>
            <TaxRows amounts={totals} />
          </Section>
          <SectionTotals
            title={t('gstReturns.sections.title')}
            sections={sections}
          />
          <SectionTotals
            title={t('gstReturns.sections.hsnTitle')}
            sections={hsnSections}
          />
          <Section isList title={t('gstReturns.series.title')}>
            {series.map(({type, from, to, count, cancelledCount}) => (
              <ListRow
                key={from}
                title={t(`gstReturns.series.${type}`, {count})}
                subtitle={t('gstReturns.series.range', {count, from, to})}
                value={
                  cancelledCount > 0 &&
                  t('gstReturns.series.cancelled', {count: cancelledCount})
                }
              />
            ))}
          </Section>
        </>
      )}
      {Object.entries(excludedCounts).map(
        ([reason, count]) =>
          count > 0 && (
            <Footnote key={reason}>
              {t(`gstReturns.excluded.${reason}`, {count})}
            </Footnote>
          ),
      )}
    </>
  );
};
