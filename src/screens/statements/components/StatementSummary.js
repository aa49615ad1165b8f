import {formatMoney, isGreater, ZERO} from '@kaambahi/domain/money';
import {listShownTotals} from '@kaambahi/domain/statements';
import {AppText, Card, DetailRow, Divider} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const StatementSummary = ({statement}) => {
  const {t} = useTranslation();

  return (
    <Card>
      <DetailRow
        label={t('statements.openingBalance')}
        value={formatMoney(statement.openingBalance, statement.currency)}
      />
      {listShownTotals(statement).map(([kind, amount]) => (
        <DetailRow
          key={kind}
          label={t(`statements.totals.${kind}`)}
          value={formatMoney(amount, statement.currency)}
        />
      ))}
      <Divider />
      <DetailRow
        isStrong
        label={t('statements.closingBalance')}
        value={formatMoney(statement.closingBalance, statement.currency)}
      />
      {isGreater(ZERO, statement.closingBalance) && (
        <AppText variant="caption" color="textSecondary" align="right">
          {t('statements.inCredit')}
        </AppText>
      )}
    </Card>
  );
};
