import {isForeign} from '@kaambahi/domain/currencies';
import {isExport} from '@kaambahi/domain/gst/supply';
import {
  formatRupees,
  isGreater,
  isPositive,
  isZero,
  subtractMoney,
  ZERO,
} from '@kaambahi/domain/money';
import {parseAmount} from '@kaambahi/domain/schemas/payments';
import _ from 'lodash';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {calculateBalanceAfter} from '@kaambahi/domain/ledger/allocator';
import {getTdsBase, proposeTdsForAmount} from '@kaambahi/domain/ledger/tds';
import {
  AmountField,
  AppText,
  estimateAmountWidth,
  FieldRow,
  TextButton,
} from '~components';
import {useFormContext} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';

const MIN_FIELD_WIDTH = 130;

const TdsExplanation = ({invoice, tdsRate, balanceAfter}) => {
  const {t} = useTranslation();
  const sentences = [
    tdsRate &&
      t(invoice.isImported ? 'payments.tds.usualRate' : 'payments.tds.basis', {
        rate: tdsRate,
        taxable: formatRupees(getTdsBase(invoice)),
      }),
    isPositive(invoice.amountTds) &&
      t('payments.tds.deducted', {amount: formatRupees(invoice.amountTds)}),
    isZero(balanceAfter) && t('payments.tds.settles'),
    isPositive(balanceAfter) &&
      t('payments.tds.leaves', {amount: formatRupees(balanceAfter)}),
  ];

  return (
    <AppText variant="caption" color="textSecondary">
      {_.compact(sentences).join(' ')}
    </AppText>
  );
};

/**
 * The form's `amount` and `tds`. Each follows the other until the user has typed
 * it. With `isAmountKnown`, the amount counts as typed from the start.
 */
export const PaymentAmountFields = ({invoice, tdsRate, isAmountKnown}) => {
  const {t} = useTranslation();
  const {values, setValue} = useFormContext();
  const [isAmountTyped, setIsAmountTyped] = useState(isAmountKnown);
  const [isTdsTyped, setIsTdsTyped] = useState(false);
  const amount = parseAmount(values.amount) ?? ZERO;
  const tds = parseAmount(values.tds) ?? ZERO;
  const showsTds = Boolean(tdsRate) || isTdsTyped || isPositive(tds);

  function handleAmountChange(text) {
    setIsAmountTyped(true);
    if (tdsRate && !isTdsTyped) {
      const typedAmount = parseAmount(text) ?? ZERO;
      setValue('tds', proposeTdsForAmount(invoice, tdsRate, typedAmount));
    }
  }

  function handleTdsChange(text) {
    setIsTdsTyped(true);
    const typedTds = parseAmount(text) ?? ZERO;
    if (!isAmountTyped && isGreater(invoice.balance, typedTds)) {
      setValue('amount', subtractMoney(invoice.balance, typedTds));
    }
  }

  // Emptied, because typing would otherwise append to "0.00".
  function openTdsField() {
    setValue('tds', '');
    setIsTdsTyped(true);
  }

  if (isForeign(invoice)) {
    return (
      <AmountField
        name="amount"
        currency={invoice.currency}
        label={t('remittances.settled')}
      />
    );
  }
  return (
    <View style={styles.group}>
      <FieldRow
        minFieldWidth={Math.max(
          MIN_FIELD_WIDTH,
          estimateAmountWidth(invoice.balance),
        )}>
        <AmountField
          name="amount"
          label={t(
            isExport(invoice) ? 'remittances.settled' : 'payments.amount',
          )}
          onChange={handleAmountChange}
        />
        {showsTds && (
          <AmountField
            autoFocus={isTdsTyped}
            name="tds"
            label={t('payments.tds.label')}
            onChange={handleTdsChange}
          />
        )}
      </FieldRow>
      {showsTds ? (
        <TdsExplanation
          invoice={invoice}
          tdsRate={tdsRate}
          balanceAfter={calculateBalanceAfter(invoice, {amount, tds})}
        />
      ) : (
        <TextButton
          icon={Plus}
          label={t('payments.tds.add')}
          onPress={openTdsField}
          style={styles.addButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  group: {gap: spacing.xs},
  // The touch target overhangs the gap below.
  addButton: {alignSelf: 'flex-start', marginBottom: -spacing.md},
});
