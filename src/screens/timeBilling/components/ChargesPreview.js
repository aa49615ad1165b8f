import {isForeign} from '@kaambahi/domain/currencies';
import {formatDate, formatMonth} from '@kaambahi/domain/dateFormats';
import {lacksExchangeRate} from '@kaambahi/domain/documents/status';
import {calculateLineAmount} from '@kaambahi/domain/documents/totals';
import {
  convertFromRupees,
  formatMoney,
  formatRupees,
  sumMoneyBy,
} from '@kaambahi/domain/money';
import {formatDuration} from '@kaambahi/domain/time/durations';
import {groupCharges} from '@kaambahi/domain/timeBilling/charges';
import _ from 'lodash';
import Clock from 'lucide-react-native/icons/clock';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Card,
  DetailRow,
  EmptyState,
  ListRow,
  RequestState,
} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useProjectUnbilledTime} from '~hooks/timeBilling/useTimeBilling';
import {spacing} from '~theme';

const MAX_ROW_COUNT = 6;

const buildChargeRow = (charge, currency, key, title) => ({
  key,
  title,
  subtitle: `${formatDuration(charge.minutes)} × ${formatMoney(charge.unitPrice, currency)}`,
  amount: calculateLineAmount(charge),
});

/** `draft` is `{currency, exchangeRate}`. Until a foreign one has its rate, the row has no amount. */
const buildExpenseRow = ({id, description, date, amount}, draft) => ({
  key: id,
  title: description,
  subtitle: _.compact([
    formatDate(date),
    isForeign(draft) && formatRupees(amount),
  ]).join(' · '),
  amount: lacksExchangeRate(draft)
    ? undefined
    : convertFromRupees(amount, draft),
});

const sumRows = rows => sumMoneyBy(_.filter(rows, 'amount'), 'amount');

const ChargesTotal = ({
  rows,
  charges,
  unbilled: {minutes, pendingMinutes, currency},
}) => {
  const {t} = useTranslation();
  const isSplitByRate = _.some(charges, 'isSplit');
  const notes = _.compact([
    minutes > 0 &&
      t('timeBilling.form.hours', {duration: formatDuration(minutes)}),
    pendingMinutes > 0 &&
      t('timeBilling.ready.pending', {
        duration: formatDuration(pendingMinutes),
      }),
    isSplitByRate && t('timeBilling.form.splitByRate'),
  ]);

  return (
    <View style={styles.total}>
      <DetailRow
        isStrong
        label={t('timeBilling.form.total')}
        value={formatMoney(sumRows(rows), currency)}
      />
      {notes.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {notes.join(' ')}
        </AppText>
      )}
    </View>
  );
};

/** The lines that a draft for `period` would have. */
export const ChargesPreview = ({
  project,
  period,
  groupBy,
  includeExpenses,
  exchangeRate,
}) => {
  const {t} = useTranslation();
  const {unbilled, request} = useProjectUnbilledTime(project.id, period);

  if (!unbilled) {
    return (
      <Card>
        <RequestState request={request} />
      </Card>
    );
  }
  const {currency} = unbilled;
  const charges = groupCharges(project, unbilled.work, groupBy);
  const rows = [
    ...charges.map(charge =>
      buildChargeRow(
        charge,
        currency,
        charge.key,
        charge.title ?? project.name,
      ),
    ),
    ..._.filter(unbilled.excess, 'unitPrice').map(charge =>
      buildChargeRow(
        charge,
        currency,
        charge.monthStart,
        t('timeBilling.retainer.excess', {
          month: formatMonth(charge.monthStart),
        }),
      ),
    ),
    ...(includeExpenses
      ? unbilled.expenses.map(expense =>
          buildExpenseRow(expense, {currency, exchangeRate}),
        )
      : []),
  ];
  const hiddenRows = rows.slice(MAX_ROW_COUNT);

  if (rows.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon={Clock}
          message={t('timeBilling.form.emptyPeriod')}
        />
      </Card>
    );
  }
  return (
    <Card isList>
      {rows.slice(0, MAX_ROW_COUNT).map(({key, ...row}) => (
        <ListRow key={key} {...row} currency={currency} />
      ))}
      {hiddenRows.length > 0 && (
        <ListRow
          title={t('timeBilling.form.moreLines', {count: hiddenRows.length})}
          amount={sumRows(hiddenRows)}
          currency={currency}
        />
      )}
      <ChargesTotal rows={rows} charges={charges} unbilled={unbilled} />
    </Card>
  );
};

const styles = StyleSheet.create({
  total: {gap: spacing.xs, padding: spacing.lg},
});
