import {
  addMoney,
  formatMoney,
  formatRupees,
  isGreater,
  isPositive,
  negateMoney,
  sumMoneyBy,
  ZERO,
} from '@kaambahi/domain/money';
import {Card, DetailRow, Notice} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';

/** Money that every invoice leaves needs no notice: it goes on account. */
const DifferenceNotice = ({
  editor: {unallocated, canSpreadMore, spreadOldestFirst},
}) => {
  const {t} = useTranslation();
  const currency = useFormSelector(form => form.values.currency);
  const action = {label: t('receipts.spread'), onPress: spreadOldestFirst};

  if (isGreater(ZERO, unallocated)) {
    const amount = formatMoney(negateMoney(unallocated), currency);
    return (
      <Notice
        tone="warning"
        message={t('receipts.overallocated', {amount})}
        action={action}
      />
    );
  }
  return canSpreadMore ? (
    <Notice
      message={t('receipts.unallocated', {
        amount: formatMoney(unallocated, currency),
      })}
      action={action}
    />
  ) : null;
};

/** `editor` is the result of `useAllocations`. */
export const AllocationTotals = ({editor}) => {
  const {t} = useTranslation();
  const amount = sumMoneyBy(editor.allocations, 'amount');
  const tds = sumMoneyBy(editor.allocations, 'tds');

  return (
    <>
      <DifferenceNotice editor={editor} />
      {isPositive(tds) && (
        <Card>
          <DetailRow
            label={t('receipts.allocated')}
            value={formatRupees(amount)}
          />
          <DetailRow
            label={t('payments.tds.label')}
            value={formatRupees(tds)}
          />
          <DetailRow
            isStrong
            label={t('receipts.totalSettled')}
            value={formatRupees(addMoney(amount, tds))}
          />
        </Card>
      )}
    </>
  );
};
