import {isForeign} from '@kaambahi/domain/currencies';
import {formatExchangeRate} from '@kaambahi/domain/exchangeRates';
import {previewRemittance} from '@kaambahi/domain/ledger/remittancePreview';
import {formatRupees, isZero, subtractMoney} from '@kaambahi/domain/money';
import {parseAmount} from '@kaambahi/domain/schemas/payments';
import {StyleSheet, View} from 'react-native';
import {AmountField, DetailRow} from '~components';
import {useFormContext, useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';
import {buildGainRow} from './gainRow';

const ForeignFields = ({invoices}) => {
  const {t} = useTranslation();
  const {values} = useFormContext();
  const preview = previewRemittance(values, invoices);

  return (
    <>
      <AmountField
        name="receivedInr"
        label={t('remittances.received')}
        hint={t('remittances.receivedHint')}
      />
      <AmountField
        isOptional
        name="chargesInr"
        label={t('remittances.charges')}
        hint={t('remittances.chargesHint')}
      />
      {preview && (
        <View style={styles.rows}>
          <DetailRow
            label={t('supplies.rate.name')}
            value={formatExchangeRate({...values, ...preview})}
          />
          {!isZero(preview.exchangeGainInr) && (
            <DetailRow {...buildGainRow(t, preview.exchangeGainInr)} />
          )}
        </View>
      )}
    </>
  );
};

const RupeeChargesField = () => {
  const {t} = useTranslation();
  const {values} = useFormContext();
  const [amount, charges] = [values.amount, values.chargesInr].map(parseAmount);

  return (
    <AmountField
      isOptional
      name="chargesInr"
      label={t('remittances.charges')}
      hint={
        amount && charges
          ? t('remittances.netAmount', {
              amount: formatRupees(subtractMoney(amount, charges)),
            })
          : t('remittances.chargesHint')
      }
    />
  );
};

/** What the banks made of money from abroad that pays some of `invoices`. */
export const RemittanceFields = ({invoices}) =>
  useFormSelector(form => isForeign(form.values)) ? (
    <ForeignFields invoices={invoices} />
  ) : (
    <RupeeChargesField />
  );

const styles = StyleSheet.create({rows: {gap: spacing.xs}});
