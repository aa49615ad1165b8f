import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatRupees} from '@kaambahi/domain/money';
import {Card, DetailRow, Divider, ListRow, Notice, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {FileCard} from '~screens/imports/components/FileCard';
import {FileChecks} from '~screens/imports/components/FileChecks';
import {ReportRows} from '~screens/imports/components/ReportRows';
import {BalanceCheck, DirectionCheck} from './BalanceCheck';

const COUNT_TONES = {
  created: 'success',
  unchanged: 'neutral',
  withdrawals: 'neutral',
  skipped: 'neutral',
  refused: 'danger',
};

/** The preview and the result of a statement import. */
export const StatementReport = ({steps}) => {
  const {t} = useTranslation();
  const {step, report, showPreview} = steps;
  const {
    created,
    refused,
    problems,
    rows,
    firstDeposits,
    period,
    balanceCheck,
  } = report;
  const withdrawals = report.withdrawalCount;
  const skipped = report.skipped - withdrawals;
  const counts = {...report, withdrawals, skipped};
  const isPreview = step === 'preview';
  const listTitleKey =
    created > firstDeposits.length ? 'firstDeposits' : 'counts.created';

  return (
    <>
      {!isPreview && (
        <Notice
          tone={refused > 0 ? 'warning' : 'success'}
          title={t('bankLines.import.added', {count: created})}
          message={refused > 0 && t('imports.result.refused', {count: refused})}
        />
      )}
      {isPreview && created === 0 && (
        <Notice message={t('bankLines.import.nothingNew')} />
      )}
      {isPreview && balanceCheck && (
        <DirectionCheck
          balanceCheck={balanceCheck}
          onOverdraftChange={overdraft => showPreview({overdraft})}
        />
      )}
      <Card>
        <DetailRow
          isStrong
          label={t('bankLines.import.total')}
          value={formatRupees(report.depositTotal)}
        />
        {period && (
          <>
            <DetailRow
              label={t('imports.period.from')}
              value={formatDate(period.from)}
            />
            <DetailRow
              label={t('imports.period.to')}
              value={formatDate(period.to)}
            />
          </>
        )}
        <Divider />
        {Object.keys(COUNT_TONES)
          .filter(name => name === 'created' || counts[name] > 0)
          .map(name => (
            <DetailRow
              key={name}
              label={t(`bankLines.import.counts.${name}`)}
              value={String(counts[name])}
              tone={COUNT_TONES[name]}
            />
          ))}
      </Card>
      {isPreview && <FileChecks report={report} />}
      {isPreview && balanceCheck && (
        <BalanceCheck balanceCheck={balanceCheck} />
      )}
      <ReportRows report={{refused, problems}} />
      {isPreview && created > 0 && (
        <Section
          isList
          title={t(`bankLines.import.${listTitleKey}`, {
            count: firstDeposits.length,
          })}>
          {firstDeposits.map(({narration, amount, date}, index) => (
            <ListRow
              key={index}
              title={formatDate(date)}
              amount={amount}
              subtitle={narration}
            />
          ))}
        </Section>
      )}
      {isPreview && <ReportRows report={{skipped, rows}} />}
      {isPreview && <FileCard steps={steps} />}
    </>
  );
};
