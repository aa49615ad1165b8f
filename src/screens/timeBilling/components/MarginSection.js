import {
  formatRupees,
  isGreater,
  isPositive,
  ZERO,
} from '@kaambahi/domain/money';
import {formatDuration} from '@kaambahi/domain/time/durations';
import {
  Amount,
  AppText,
  DetailRow,
  Divider,
  Notice,
  RequestState,
  Section,
} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useProjectMargin} from '~hooks/timeBilling/useTimeBilling';

const MarginRow = ({label, margin: {amount, percent}}) => {
  const {t} = useTranslation();
  const isLoss = isGreater(ZERO, amount);
  const figures = (
    <>
      <Amount
        value={amount}
        variant="button"
        tone={isLoss ? 'danger' : undefined}
      />
      {percent !== null && !isLoss && (
        <AppText variant="caption" color="textSecondary">
          {t('timeBilling.margin.percent', {percent})}
        </AppText>
      )}
    </>
  );

  return <DetailRow isStrong label={label} value={figures} />;
};

const MarginFigures = ({margin}) => {
  const {t} = useTranslation();

  return (
    <>
      <DetailRow
        label={t('timeBilling.margin.revenue')}
        value={formatRupees(margin.revenue)}
      />
      <DetailRow
        label={t('timeBilling.margin.cost')}
        value={formatRupees(margin.timeCost)}
      />
      {isPositive(margin.expenseCost) && (
        <DetailRow
          label={t('expenses.title')}
          value={formatRupees(margin.expenseCost)}
        />
      )}
      <MarginRow
        label={t('timeBilling.margin.current')}
        margin={margin.current}
      />
      {isPositive(margin.uninvoiced) && (
        <>
          <Divider />
          <DetailRow
            label={t('timeBilling.margin.uninvoiced')}
            value={formatRupees(margin.uninvoiced)}
          />
          <MarginRow
            label={t('timeBilling.margin.expected')}
            margin={margin.expected}
          />
        </>
      )}
      <AppText variant="caption" color="textSecondary">
        {t('timeBilling.margin.basis')}
      </AppText>
      {margin.uncostedMinutes > 0 && (
        <Notice
          tone="warning"
          message={t('timeBilling.margin.uncosted', {
            duration: formatDuration(margin.uncostedMinutes),
          })}
        />
      )}
    </>
  );
};

/** Mount it for admins only. */
export const MarginSection = ({projectId}) => {
  const {t} = useTranslation();
  const {margin, request} = useProjectMargin(projectId);

  return (
    <Section title={t('timeBilling.margin.title')}>
      {margin ? (
        <MarginFigures margin={margin} />
      ) : (
        <RequestState request={request} />
      )}
    </Section>
  );
};
