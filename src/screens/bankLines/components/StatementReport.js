import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatRupees} from '@kaambahi/domain/money';
import {Card, DetailRow, Divider, ListRow, Notice, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {ReportRows} from '~screens/imports/components/ReportRows';

const COUNT_TONES = {
  created: 'success',
  unchanged: 'neutral',
  skipped: 'neutral',
  refused: 'danger',
};

/** The preview and the result of a statement import. */
export const StatementReport = ({steps: {step, report}}) => {
  const {t} = useTranslation();
  const {created, refused, problems, firstDeposits} = report;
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
      <Card>
        <DetailRow
          isStrong
          label={t('bankLines.import.total')}
          value={formatRupees(report.depositTotal)}
        />
        <Divider />
        {Object.keys(COUNT_TONES)
          .filter(name => name === 'created' || report[name] > 0)
          .map(name => (
            <DetailRow
              key={name}
              label={t(`bankLines.import.counts.${name}`)}
              value={String(report[name])}
              tone={COUNT_TONES[name]}
            />
          ))}
      </Card>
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
    </>
  );
};
