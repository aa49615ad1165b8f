import {formatRupees} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import {EmptyState, FigureTile, Footnote, ListRow, TileGrid} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {PagedSection} from './PagedSection';

const ClientsSection = ({title, clients, total, range}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <PagedSection
      title={title}
      rows={clients}
      renderRow={({id, name, tds, received, paymentCount}) => (
        <ListRow
          key={id}
          title={name}
          subtitle={t('reports.tds.payments', {
            count: paymentCount,
            amount: formatRupees(received),
          })}
          amount={tds}
          onPress={() =>
            navigation.navigate('Statement', {clientId: id, range})
          }
        />
      )}>
      {clients.length > 1 && (
        <ListRow title={t('reports.tds.allClients')} amount={total} />
      )}
    </PagedSection>
  );
};

export const TdsReport = ({report: {from, to, totals, quarters, clients}}) => {
  const {t} = useTranslation();

  if (quarters.length === 0) {
    return <EmptyState icon={Landmark} message={t('reports.tds.empty')} />;
  }
  return (
    <>
      <TileGrid>
        <FigureTile
          label={t('reports.tds.total')}
          value={formatRupees(totals.tds)}
          icon={Landmark}
          tone="info"
        />
        <FigureTile
          label={t('reports.tds.received')}
          value={formatRupees(totals.received)}
          icon={Wallet}
          tone="success"
        />
      </TileGrid>
      <Footnote>{t('reports.tds.definition')}</Footnote>
      {quarters.map(({taxYear, quarter, ...figures}) => (
        <ClientsSection
          key={`${taxYear}:${quarter}`}
          range={{from: figures.from, to: figures.to}}
          title={t(`reports.tds.quarters.${quarter}`, {taxYear})}
          clients={figures.clients}
          total={figures.tds}
        />
      ))}
      {quarters.length > 1 && clients.length > 1 && (
        <ClientsSection
          range={{from, to}}
          title={t('reports.tds.wholePeriod')}
          clients={clients}
          total={totals.tds}
        />
      )}
    </>
  );
};
