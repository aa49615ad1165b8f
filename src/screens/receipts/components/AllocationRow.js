import {
  formatMoney,
  formatRupees,
  isPositive,
  isZero,
} from '@kaambahi/domain/money';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {calculateBalanceAfter} from '@kaambahi/domain/ledger/allocator';
import {FieldError, IconButton, ListRow} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';

function describeOutcome(t, invoice, allocation) {
  const balance = calculateBalanceAfter(invoice, allocation);
  if (isZero(balance)) {
    return {label: t('receipts.settled'), tone: 'success'};
  }
  return isPositive(balance)
    ? {
        label: t('receipts.leaves', {
          amount: formatMoney(balance, invoice.currency),
        }),
        tone: 'warning',
      }
    : {label: t('receipts.tooMuch'), tone: 'danger'};
}

/** `invoice` is undefined when it was settled or cancelled after the form opened. */
export const AllocationRow = ({
  name,
  allocation,
  invoice,
  onEdit,
  onRemove,
}) => {
  const {t} = useTranslation();
  const errorPath = useFormSelector(({errors}) =>
    Object.keys(errors).find(path => path.startsWith(`${name}.`)),
  );
  const currency = useFormSelector(form => form.values.currency);
  const {invoiceId, amount, tds} = allocation;

  return (
    <View>
      <ListRow
        title={invoice?.number ?? t('receipts.noLongerOpen')}
        amount={amount}
        currency={currency}
        pill={invoice && describeOutcome(t, invoice, allocation)}
        caption={
          isPositive(tds) && t('payments.tds.plus', {amount: formatRupees(tds)})
        }
        onPress={invoice && (() => onEdit(invoiceId))}
        showsChevron={Boolean(invoice)}
        trailing={
          !invoice && (
            <IconButton
              icon={X}
              color="textSecondary"
              label={t('common.remove')}
              onPress={() => onRemove(invoiceId)}
            />
          )
        }
      />
      {errorPath && (
        <View style={styles.error}>
          <FieldError name={errorPath} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  error: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
