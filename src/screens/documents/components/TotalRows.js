import {listTaxCharges} from '@kaambahi/domain/documents/breakdown';
import {
  addMoney,
  formatRupees,
  isZero,
  subtractMoney,
  ZERO,
} from '@kaambahi/domain/money';
import {memo} from 'react';
import {DetailRow} from '~components';
import {useTranslation} from '~context/TranslationContext';

const AmountRow = memo(({amount, ...rowProps}) => (
  <DetailRow {...rowProps} value={formatRupees(amount)} />
));

/** The tax breakdown. `totals` is a document, or the editor's live totals. */
export const TotalRows = memo(({totals}) => {
  const {t} = useTranslation();
  const {subtotal, discount, discountPercent, roundOff, total} = totals;
  const isTaxed = totals.taxTreatment !== 'none';
  const hasDiscount = !isZero(discount);

  return (
    <>
      {(hasDiscount || !isTaxed) && (
        <AmountRow
          label={t('documents.totals.linesAmount')}
          amount={addMoney(subtotal, discount)}
        />
      )}
      {hasDiscount && (
        <AmountRow
          label={t('documents.totals.discount', {
            context: discountPercent && 'percent',
            discountPercent,
          })}
          amount={subtractMoney(ZERO, discount)}
        />
      )}
      {isTaxed && (
        <AmountRow label={t('documents.totals.taxable')} amount={subtotal} />
      )}
      {listTaxCharges(totals).map(({name, rate, amount}) => (
        <AmountRow
          key={`${name} ${rate}`}
          label={t('documents.totals.tax', {name, rate})}
          amount={amount}
        />
      ))}
      {!isZero(roundOff) && (
        <AmountRow label={t('documents.totals.roundOff')} amount={roundOff} />
      )}
      <AmountRow isStrong label={t('documents.totals.total')} amount={total} />
    </>
  );
});
