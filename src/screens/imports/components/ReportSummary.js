import {formatRupees} from '@kaambahi/domain/money';
import {View} from 'react-native';
import {Amount, AppText, Card, DetailRow, Divider} from '~components';
import {useTranslation} from '~context/TranslationContext';

const ACTION_TONES = {
  created: 'success',
  updated: 'info',
  unchanged: 'neutral',
  skipped: 'neutral',
  refused: 'danger',
};

const ReceivablesTotal = ({report}) => {
  const {t} = useTranslation();
  const hintKey = report.refused > 0 ? 'hintWithRefusals' : 'hint';

  return (
    <>
      <View accessible>
        <AppText variant="captionMedium" color="textSecondary">
          {t('imports.receivables.title')}
        </AppText>
        <Amount
          variant="display"
          align="left"
          value={report.receivablesTotal}
        />
        <AppText variant="caption" color="textSecondary">
          {t(`imports.receivables.${hintKey}`)}
        </AppText>
      </View>
      <Divider />
    </>
  );
};

export const ReportSummary = ({report}) => {
  const {t} = useTranslation();

  return (
    <Card>
      {report.receivablesTotal ? <ReceivablesTotal report={report} /> : null}
      {Object.keys(ACTION_TONES)
        .filter(action => report[action] > 0)
        .map(action => (
          <DetailRow
            key={action}
            isStrong
            label={t(`imports.actions.${action}`)}
            value={String(report[action])}
            tone={ACTION_TONES[action]}
          />
        ))}
      {report.creditCount > 0 && (
        <DetailRow
          label={t('imports.credits.total')}
          value={formatRupees(report.creditTotal)}
        />
      )}
      {report.clientsCreated > 0 && (
        <DetailRow
          label={t('imports.receivables.newClients')}
          value={String(report.clientsCreated)}
        />
      )}
      <DetailRow
        label={t('imports.receivables.nextNumber')}
        value={report.nextNumbers?.join('\n')}
      />
    </Card>
  );
};
