import {
  listTaxCharges,
  listUnbilledTaxes,
} from '@kaambahi/domain/documents/breakdown';
import {
  addMoney,
  formatMoney,
  isZero,
  subtractMoney,
  ZERO,
} from '@kaambahi/domain/money';
import {memo} from 'react';
import {DetailRow} from '~components';
import {useTranslation} from '~context/TranslationContext';

const AmountRow = memo(({amount, currency, ...rowProps}) => (
  <DetailRow {...rowProps} value={formatMoney(amount, currency)} />
));

/** The tax breakdown. `totals` is a document, or the editor's live totals. */
export const TotalRows = memo(({totals}) => {
  const {t} = useTranslation();
  const {subtotal, discount, discountPercent, roundOff, total, currency} =
    totals;
  const isTaxed = totals.taxTreatment !== 'none';
  const hasDiscount = !isZero(discount);

  return (
    <>
      {(hasDiscount || !isTaxed) && (
        <AmountRow
          label={t('documents.totals.linesAmount')}
          amount={addMoney(subtotal, discount)}
          currency={currency}
        />
      )}
      {hasDiscount && (
        <AmountRow
          label={t('documents.totals.discount', {
            context: discountPercent && 'percent',
            discountPercent,
          })}
          amount={subtractMoney(ZERO, discount)}
          currency={currency}
        />
      )}
      {isTaxed && (
        <AmountRow
          label={t('documents.totals.taxable')}
          amount={subtotal}
          currency={currency}
        />
      )}
      {listTaxCharges(totals).map(({name, rate, amount}) => (
        <AmountRow
          key={`${name} ${rate}`}
          label={t('documents.totals.tax', {name, rate})}
          amount={amount}
          currency={currency}
        />
      ))}
      {!isZero(roundOff) && (
        <AmountRow
          label={t('documents.totals.roundOff')}
          amount={roundOff}
          currency={currency}
        />
      )}
      <AmountRow
        isStrong
        label={t('documents.totals.total')}
        amount={total}
        currency={currency}
      />
      {totals.exchangeRate && (
        <AmountRow label={t('supplies.rupeeValue')} amount={totals.totalInr} />
      )}
      {listUnbilledTaxes(totals).map(({name, rate, amount}) => (
        <AmountRow
          key={`${name} ${rate}`}
          label={t(`supplies.unbilled.${totals.taxOption}`, {name, rate})}
          amount={amount}
        />
      ))}
    </>
  );
});
