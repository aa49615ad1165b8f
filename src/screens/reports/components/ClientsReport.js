import {formatRupees} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import {EmptyState, FigureTile, Footnote, ListRow, TileGrid} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {PagedSection} from './PagedSection';

export const ClientsReport = ({report: {totals, clients}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (clients.length === 0) {
    return <EmptyState icon={Building} message={t('reports.revenue.empty')} />;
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
          label={t('reports.clients.count')}
          value={String(clients.length)}
          caption={t('reports.revenue.invoiceCount', {
            count: totals.invoiceCount,
          })}
          icon={Building}
          tone="info"
        />
      </TileGrid>
      <PagedSection
        title={t('reports.clients.title')}
        rows={clients}
        renderRow={({id, name, revenue, billed, invoiceCount}) => (
          <ListRow
            key={id}
            title={name}
            amount={revenue}
            subtitle={t('reports.revenue.invoiceCount', {count: invoiceCount})}
            caption={t('reports.revenue.withTax', {
              amount: formatRupees(billed),
            })}
            onPress={() => navigation.navigate('Client', {id})}
          />
        )}
      />
      <Footnote>{t('reports.revenue.definition')}</Footnote>
    </>
  );
};
