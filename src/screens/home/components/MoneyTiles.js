import {getMonthRange} from '@kaambahi/domain/calendar';
import {formatRupees, isPositive} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {FigureTile, TileGrid} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useReceivables} from '~hooks/receivables/useReceivables';
import {useReport} from '~hooks/reports/useReports';
import {useToday} from '~hooks/useToday';

const describeMissingFigure = (t, {error}) => ({
  value: '–',
  caption: t(error ? 'home.money.unavailable' : 'common.loading'),
});

function describeRevenue(t, {report, request}) {
  if (!report) {
    return describeMissingFigure(t, request);
  }
  return {
    value: formatRupees(report.totals.revenue),
    caption: t('home.money.revenueBasis'),
  };
}

function describeOutstanding(t, {summary, request}) {
  if (!summary) {
    return describeMissingFigure(t, request);
  }
  return {
    value: formatRupees(summary.outstanding),
    caption: t('home.money.overdueCount', {count: summary.counts.overdue}),
    footnote:
      isPositive(summary.unapplied) &&
      summary.counts.applicable === 0 &&
      t('receipts.onAccountAmount', {
        amount: formatRupees(summary.unapplied),
      }),
    captionTone: isPositive(summary.overdue) ? 'danger' : undefined,
  };
}

export const MoneyTiles = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const revenue = useReport('revenue', getMonthRange(useToday()));
  const receivables = useReceivables();

  return (
    <TileGrid>
      <FigureTile
        {...describeRevenue(t, revenue)}
        label={t('home.money.revenue')}
        icon={TrendingUp}
        tone="success"
        onPress={() =>
          navigation.navigate('Reports', {
            report: 'revenue',
            preset: 'thisMonth',
          })
        }
      />
      <FigureTile
        {...describeOutstanding(t, receivables)}
        label={t('receivables.figures.outstanding')}
        icon={HandCoins}
        tone="warning"
        onPress={() => navigation.navigate('Receivables')}
      />
    </TileGrid>
  );
};
