import {formatCompactRupees} from '@kaambahi/domain/figureFormats';
import {formatRupees} from '@kaambahi/domain/money';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Percent from 'lucide-react-native/icons/percent';
import {
  Card,
  DetailRow,
  Divider,
  EmptyState,
  FigureTile,
  Footnote,
  Section,
  SectionTitle,
  TileGrid,
} from '~components';
import {ColumnChart} from '~components/charts/ColumnChart';
import {Legend} from '~components/charts/Legend';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {useHasZeroRatedSupplies} from '~hooks/useSupplyKinds';

const TAX_FIELDS = ['cgst', 'sgst', 'igst'];

const toColumn = row => ({
  label: `${row.gstRate}%`,
  values: TAX_FIELDS.map(field => Number(row[field])),
});

const TaxFigures = ({title, amounts}) => {
  const {t} = useTranslation();

  return (
    <Card>
      <DetailRow isStrong label={title} value={formatRupees(amounts.tax)} />
      <Divider />
      {['taxable', ...TAX_FIELDS].map(field => (
        <DetailRow
          key={field}
          label={t(`reports.tax.${field}`)}
          value={formatRupees(amounts[field])}
        />
      ))}
    </Card>
  );
};

const InvoiceTax = ({report: {totals, rates}}) => {
  const {t} = useTranslation();
  const {chartColors} = useTheme();
  const hasZeroRatedSupplies = useHasZeroRatedSupplies();

  return (
    <>
      <TileGrid>
        <FigureTile
          label={t('reports.tax.total')}
          value={formatRupees(totals.tax)}
          icon={Percent}
          tone="info"
        />
        <FigureTile
          label={t('reports.tax.taxable')}
          value={formatRupees(totals.taxable)}
          icon={IndianRupee}
          tone="success"
        />
      </TileGrid>
      <Section title={t('reports.tax.title')}>
        <Legend
          seriesColors={chartColors}
          labels={TAX_FIELDS.map(field => t(`reports.tax.${field}`))}
        />
        <ColumnChart
          label={t('reports.tax.chart')}
          columns={rates.map(toColumn)}
          formatValue={formatCompactRupees}
        />
        <Footnote>{t('reports.tax.definition')}</Footnote>
        {hasZeroRatedSupplies && (
          <Footnote>{t('reports.tax.zeroRated')}</Footnote>
        )}
      </Section>
      {rates.map(row => (
        <TaxFigures
          key={row.gstRate}
          title={t('reports.tax.atRate', {rate: row.gstRate})}
          amounts={row}
        />
      ))}
      {rates.length > 1 && (
        <TaxFigures title={t('reports.tax.allRates')} amounts={totals} />
      )}
    </>
  );
};

const AdvanceTax = ({report: {advances, totalsWithAdvances}}) => {
  const {t} = useTranslation();

  return (
    <>
      <SectionTitle title={t('reports.tax.advances.title')} />
      {advances.map(row => (
        <TaxFigures
          key={row.gstRate}
          title={t('reports.tax.advances.atRate', {rate: row.gstRate})}
          amounts={row}
        />
      ))}
      <Footnote>{t('reports.tax.advances.definition')}</Footnote>
      <TaxFigures
        title={t('reports.tax.advances.total')}
        amounts={totalsWithAdvances}
      />
    </>
  );
};

export const TaxReport = ({report}) => {
  const {t} = useTranslation();
  const {rates, advances} = report;

  return rates.length + advances.length === 0 ? (
    <EmptyState icon={Percent} message={t('reports.tax.empty')} />
  ) : (
    <>
      {rates.length > 0 && <InvoiceTax report={report} />}
      {advances.length > 0 && <AdvanceTax report={report} />}
    </>
  );
};
