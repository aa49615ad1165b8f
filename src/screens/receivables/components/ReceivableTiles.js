import {getBucketDueRange} from '@kaambahi/domain/ageing';
import {formatRupees} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Wallet from 'lucide-react-native/icons/wallet';
import {FigureTile, TileGrid} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useOpenUnpaidInvoices} from '~hooks/receivables/useOpenUnpaidInvoices';

export const ReceivableTiles = ({summary}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openUnpaidInvoices = useOpenUnpaidInvoices();
  const {date, counts} = summary;

  const getInvoiceTileProps = (name, filter) => ({
    label: t(`receivables.figures.${name}`),
    caption: t('receivables.invoiceCount', {count: counts[name]}),
    onPress: () => openUnpaidInvoices(t(`receivables.figures.${name}`), filter),
  });

  return (
    <TileGrid>
      <FigureTile
        {...getInvoiceTileProps('outstanding')}
        value={formatRupees(summary.outstanding)}
        icon={HandCoins}
        tone="warning"
      />
      <FigureTile
        {...getInvoiceTileProps('overdue', {overdue: true})}
        value={formatRupees(summary.overdue)}
        icon={CircleAlert}
        tone="danger"
      />
      <FigureTile
        {...getInvoiceTileProps('notDue', getBucketDueRange('notDue', date))}
        value={formatRupees(summary.ageing.notDue)}
        icon={CalendarClock}
        tone="info"
      />
      <FigureTile
        label={t('receivables.figures.collectedThisMonth')}
        caption={t('receivables.receiptCount', {
          count: counts.receiptsThisMonth,
        })}
        value={formatRupees(summary.collectedThisMonth)}
        icon={Wallet}
        tone="success"
        onPress={() => navigation.navigate('Receipts', {date})}
      />
    </TileGrid>
  );
};
