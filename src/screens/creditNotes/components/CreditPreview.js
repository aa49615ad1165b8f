import {splitCredit} from '@kaambahi/domain/creditNotes/credit';
import {formatMoney, isPositive} from '@kaambahi/domain/money';
import {Card, DetailRow, Divider} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {TotalRows} from '~screens/documents/components/TotalRows';

/** The amounts of a note that is yet to be issued, and what it will do to the invoice. */
export const CreditPreview = ({invoice, totals}) => {
  const {t} = useTranslation();
  const {balance, unusedCredit} = splitCredit(invoice, totals.total);

  return (
    <Card>
      <TotalRows totals={{...invoice, ...totals}} />
      <Divider />
      <DetailRow
        label={t('creditNotes.form.balanceAfter')}
        value={formatMoney(balance, invoice.currency)}
      />
      {isPositive(unusedCredit) && (
        <DetailRow
          tone="warning"
          label={t('creditNotes.form.owedAfter')}
          value={formatMoney(unusedCredit, invoice.currency)}
        />
      )}
    </Card>
  );
};
