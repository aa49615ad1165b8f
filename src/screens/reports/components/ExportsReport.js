import {getAgeingExportFilter} from '@kaambahi/domain/ageing';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatRupees, isZero} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {useState} from 'react';
import {
  Card,
  DetailRow,
  EmptyState,
  FigureTile,
  Footnote,
  ListRow,
  TextButton,
  TileGrid,
} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useToday} from '~hooks/useToday';
import {buildGainRow, formatGain} from '~screens/payments/components/gainRow';

const PAGE_SIZE = 20;

const buildPill = (t, {date, daysUnpaid}, today) =>
  daysUnpaid !== null && {
    label: t('reports.exports.daysUnpaid', {count: daysUnpaid}),
    tone: date <= getAgeingExportFilter(today).to ? 'danger' : 'warning',
  };

const ExportCard = ({invoice}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {id, currency} = invoice;

  return (
    <Card isList>
      <ListRow
        title={invoice.clientName}
        amount={invoice.total}
        currency={currency}
        pill={buildPill(t, invoice, today)}
        subtitle={`${invoice.number} · ${formatDate(invoice.date)}`}
        caption={formatGain(t, invoice)}
        onPress={() => navigation.navigate('Invoice', {id})}
      />
      {invoice.payments.map(({certificateNumber: number, ...payment}) => (
        <ListRow
          key={payment.id}
          title={t('reports.exports.received', {
            date: formatDate(payment.date),
          })}
          amount={payment.amount}
          currency={currency}
          valueTone="success"
          subtitle={t(
            number
              ? 'reports.exports.certificate'
              : 'reports.exports.noCertificate',
            {number},
          )}
          onPress={() =>
            navigation.navigate('Receipt', {id: payment.receiptId})
          }
        />
      ))}
      {!isZero(invoice.amountAdjusted) && (
        <ListRow
          title={t('reports.exports.adjusted')}
          amount={invoice.amountAdjusted}
          currency={currency}
        />
      )}
    </Card>
  );
};

export const ExportsReport = ({report: {totals, invoices}}) => {
  const {t} = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  if (invoices.length === 0) {
    return <EmptyState icon={Globe} message={t('reports.exports.empty')} />;
  }
  return (
    <>
      <TileGrid>
        <FigureTile
          label={t('reports.exports.invoiced')}
          value={formatRupees(totals.totalInr)}
          icon={Globe}
          tone="info"
        />
        <FigureTile
          label={t('reports.exports.unpaid')}
          value={formatRupees(totals.balanceInr)}
          icon={Hourglass}
          tone="warning"
        />
      </TileGrid>
      <Card>
        <DetailRow {...buildGainRow(t, totals.exchangeGainInr)} />
      </Card>
      <Footnote>{t('reports.exports.definition')}</Footnote>
      {invoices.slice(0, rowCount).map(invoice => (
        <ExportCard key={invoice.id} invoice={invoice} />
      ))}
      {invoices.length > rowCount && (
        <TextButton
          label={t('reports.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
};
