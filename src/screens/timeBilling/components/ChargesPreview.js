import {calculateLineAmount} from '@kaambahi/domain/documents/totals';
import {formatRupees} from '@kaambahi/domain/money';
import {formatDuration} from '@kaambahi/domain/time/durations';
import {groupCharges, sumCharges} from '@kaambahi/domain/timeBilling/charges';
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

const ChargesTotal = ({charges, unbilled: {minutes, pendingMinutes}}) => {
  const {t} = useTranslation();
  const isSplitByRate = _.uniqBy(charges, 'title').length < charges.length;
  const notes = _.compact([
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
        value={formatRupees(sumCharges(charges))}
      />
      <AppText variant="caption" color="textSecondary">
        {notes.join(' ')}
      </AppText>
    </View>
  );
};

/** The lines that a draft for `period` would have. */
export const ChargesPreview = ({project, period, groupBy}) => {
  const {t} = useTranslation();
  const {unbilled, request} = useProjectUnbilledTime(project.id, period);
  const charges = groupCharges(project, unbilled?.work ?? [], groupBy);
  const hiddenCharges = charges.slice(MAX_ROW_COUNT);

  if (charges.length === 0) {
    return (
      <Card>
        {unbilled ? (
          <EmptyState
            isCompact
            icon={Clock}
            message={t('timeBilling.form.emptyPeriod')}
          />
        ) : (
          <RequestState request={request} />
        )}
      </Card>
    );
  }
  return (
    <Card isList>
      {charges.slice(0, MAX_ROW_COUNT).map(charge => (
        <ListRow
          key={charge.key}
          title={charge.title ?? project.name}
          subtitle={`${formatDuration(charge.minutes)} × ${formatRupees(charge.unitPrice)}`}
          amount={calculateLineAmount(charge)}
        />
      ))}
      {hiddenCharges.length > 0 && (
        <ListRow
          title={t('timeBilling.form.moreLines', {count: hiddenCharges.length})}
          amount={sumCharges(hiddenCharges)}
        />
      )}
      <ChargesTotal charges={charges} unbilled={unbilled} />
    </Card>
  );
};

const styles = StyleSheet.create({
  total: {gap: spacing.xs, padding: spacing.lg},
});
