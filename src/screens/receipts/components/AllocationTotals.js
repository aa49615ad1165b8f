import {
  addMoney,
  formatRupees,
  isGreater,
  isPositive,
  isZero,
  subtractMoney,
  sumMoneyBy,
  ZERO,
} from '@kaambahi/domain/money';
import {Card, DetailRow, Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';

const DifferenceNotice = ({editor, invoices}) => {
  const {t} = useTranslation();
  const {amount, unallocated, spreadOldestFirst} = editor;
  const totalDue = sumMoneyBy(invoices, 'balance');

  if (isGreater(amount, totalDue)) {
    const message = t('receipts.exceedsDue', {amount: formatRupees(totalDue)});
    return <Notice tone="warning" message={message} />;
  }
  return (
    <Notice
      tone="warning"
      message={
        isPositive(unallocated)
          ? t('receipts.unallocated', {amount: formatRupees(unallocated)})
          : t('receipts.overallocated', {
              amount: formatRupees(subtractMoney(ZERO, unallocated)),
            })
      }
      action={{label: t('receipts.spread'), onPress: spreadOldestFirst}}
    />
  );
};

/** `editor` is the result of `useAllocations`. */
export const AllocationTotals = ({editor, invoices}) => {
  const {t} = useTranslation();
  const amount = sumMoneyBy(editor.allocations, 'amount');
  const tds = sumMoneyBy(editor.allocations, 'tds');

  return (
    <>
      {!isZero(editor.unallocated) && (
        <DifferenceNotice editor={editor} invoices={invoices} />
      )}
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
