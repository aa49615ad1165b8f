import {formatRupees} from '@kaambahi/domain/money';
import _ from 'lodash';
import {pickIffSections} from '@kaambahi/domain/gst/gstr1/iff';
import {formatPeriod, isIff} from '@kaambahi/domain/gst/periods';
import FileCheck from 'lucide-react-native/icons/file-check';
import {EmptyState, Footnote, ListRow, Notice, Section} from '~components';
import {TaxRows} from '~components/content/TaxRows';
import {useTranslation} from '~context/TranslationContext';
import {OpeningUsesSection} from './OpeningUsesSection';
import {ProblemSection} from './ProblemSection';
import {ReclaimableSection} from './ReclaimableSection';
import {SectionTotals} from './SectionTotals';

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
    sentByIff,
  } = summary;
  const {reverseCharge} = summary.includedSupplies;
  const hasAdvances = sections.at.count + sections.txpd.count > 0;
  const emptyKey =
    filing.status === 'open' && !isIff(period)
      ? 'gstReturns.nilReturn'
      : 'gstReturns.empty';

  return (
    <>
      {summary.isEmpty ? (
        <EmptyState
          icon={FileCheck}
          message={t(emptyKey, {period: formatPeriod(period)})}
        />
      ) : (
        <>
          <Section
            title={t('gstReturns.totals', {
              context: hasAdvances ? 'advances' : undefined,
            })}>
            <TaxRows amounts={totals} />
            {reverseCharge && (
              <Footnote>
                {t('gstReturns.reverseChargeTax', {
                  tax: formatRupees(reverseCharge.tax),
                })}
              </Footnote>
            )}
          </Section>
          <SectionTotals
            title={t('gstReturns.sections.title')}
            sections={isIff(period) ? pickIffSections(sections) : sections}
          />
          <SectionTotals
            title={t('gstReturns.sections.includedTitle')}
            sections={summary.includedSupplies}
          />
          {!isIff(period) && (
            <SectionTotals
              title={t('gstReturns.sections.hsnTitle')}
              sections={hsnSections}
            />
          )}
          <ProblemSection
            title={t('gstReturns.codes.title')}
            problems={summary.codeNotices}
          />
          {series.length > 0 && (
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
          )}
        </>
      )}
      {summary.exportAdvances.count > 0 && (
        <Notice
          tone="warning"
          message={t('gstReturns.exportAdvances', {
            taxable: formatRupees(summary.exportAdvances.taxable),
            tax: formatRupees(summary.exportAdvances.tax),
          })}
        />
      )}
      {isIff(period) && <Footnote>{t('gstReturns.iff.definition')}</Footnote>}
      {sentByIff.count > 0 && (
        <Footnote>
          {t('gstReturns.iff.sent', {count: sentByIff.count})}
        </Footnote>
      )}
      {summary.reclaimable.length > 0 && (
        <ReclaimableSection events={summary.reclaimable} />
      )}
      {!_.isEmpty(summary.openingUses) && (
        <OpeningUsesSection uses={summary.openingUses} />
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
