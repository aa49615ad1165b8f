import {formatMonth} from '@kaambahi/domain/dateFormats';
import {formatCompactRupees} from '@kaambahi/domain/figureFormats';
import {formatRupees, isZero} from '@kaambahi/domain/money';
import dayjs from 'dayjs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {
  Card,
  EmptyState,
  FigureTile,
  Footnote,
  ListRow,
  Section,
  TileGrid,
} from '~components';
import {ColumnChart} from '~components/charts/ColumnChart';
import {useTranslation} from '~context/TranslationContext';

const hasActivity = row => row.invoiceCount > 0 || !isZero(row.revenue);

const toColumn = ({month, revenue}) => ({
  label: dayjs(month).format('MMM'),
  caption: dayjs(month).format('YYYY'),
  values: [Number(revenue)],
});

export const RevenueReport = ({report: {totals, months}}) => {
  const {t} = useTranslation();
  const activeMonths = months.filter(hasActivity);

  if (activeMonths.length === 0) {
    return (
      <EmptyState icon={ChartColumn} message={t('reports.revenue.empty')} />
    );
  }
  return (
    <>
      <TileGrid>
        <FigureTile
          label={t('reports.revenue.total')}
          value={formatRupees(totals.revenue)}
          caption={t('reports.revenue.beforeTax')}
          icon={IndianRupee}
          tone="success"
        />
        <FigureTile
          label={t('reports.revenue.billed')}
          value={formatRupees(totals.billed)}
          caption={t('reports.revenue.invoiceCount', {
            count: totals.invoiceCount,
          })}
          icon={ReceiptText}
          tone="info"
        />
      </TileGrid>
      <Section title={t('reports.revenue.title')}>
        <ColumnChart
          label={t('reports.revenue.chart')}
          columns={months.map(toColumn)}
          formatValue={formatCompactRupees}
        />
        <Footnote>{t('reports.revenue.definition')}</Footnote>
      </Section>
      <Card isList>
        {activeMonths.map(({month, revenue, billed, invoiceCount}) => (
          <ListRow
            key={month}
            title={formatMonth(month)}
            amount={revenue}
            subtitle={t('reports.revenue.invoiceCount', {count: invoiceCount})}
            caption={t('reports.revenue.withTax', {
              amount: formatRupees(billed),
            })}
          />
        ))}
      </Card>
    </>
  );
};
