import {isForeign} from '@kaambahi/domain/currencies';
import {
  isExport,
  isReverseCharge,
  resolveSupply,
} from '@kaambahi/domain/gst/supply';
import {previewRemittance} from '@kaambahi/domain/ledger/remittancePreview';
import {StyleSheet, View} from 'react-native';
import {
  calculateAdvance,
  calculateAdvanceInr,
  isAdvanceTaxed,
  proposeAdvanceTds,
} from '@kaambahi/domain/ledger/advances';
import {formatRupees, isPositive, ZERO} from '@kaambahi/domain/money';
import {isTaxed} from '@kaambahi/domain/print/titles';
import {parseAmount} from '@kaambahi/domain/schemas/payments';
import {AmountField, Divider, TextButton, TextField} from '~components';
import {StateField} from '~components/forms/StateField';
import {TaxOptionField} from '~components/forms/TaxOptionField';
import {useFormContext} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useClosedMonths} from '~hooks/monthEnd/useClosedMonths';
import {useOrganisation} from '~hooks/useSession';
import {useHasReverseCharge} from '~hooks/useSupplyKinds';
import {GstRateField} from '~screens/fields/GstRateField';
import {FiledMonthNotice} from '../../payments/components/FiledMonthNotice';
import {AdvanceTaxRows} from './VoucherSection';

/** The details of an advance of `cash`, with the tax that they lead to. */
export const AdvanceFields = ({cash, client}) => {
  const {t} = useTranslation();
  const organisation = useOrganisation();
  const {isClosed} = useClosedMonths();
  const {values, setValue} = useFormContext();
  const offersReverseCharge = useHasReverseCharge(client);
  const {onAccount} = values;
  const terms = {
    cash,
    tds: parseAmount(onAccount.tds) ?? ZERO,
    gstRate: organisation.gstin ? onAccount.gstRate : '0',
    ...resolveSupply(onAccount, {organisation, client}),
  };
  const cashInr = isForeign(client)
    ? previewRemittance(values, [])?.unallocatedInr
    : cash;
  const advance = {
    ...terms,
    ...calculateAdvance(terms),
    inr: cashInr && calculateAdvanceInr(terms, cashInr),
  };
  const {tdsRate} = client;
  const usualTds = proposeAdvanceTds({...terms, tdsRate});

  return (
    <>
      <TextField
        isOptional
        name="onAccount.description"
        label={t('receipts.advance.description')}
        placeholder={t('receipts.advance.descriptionPlaceholder')}
      />
      {!isForeign(client) && (
        <View>
          <AmountField
            isOptional
            name="onAccount.tds"
            label={t('payments.tds.label')}
          />
          {isPositive(usualTds) && usualTds !== terms.tds && (
            <TextButton
              label={t('receipts.advance.usualTds', {
                rate: tdsRate,
                amount: formatRupees(usualTds),
              })}
              onPress={() => setValue('onAccount.tds', usualTds)}
              style={styles.link}
            />
          )}
        </View>
      )}
      {isTaxed(terms) && (
        <>
          <GstRateField name="onAccount.gstRate" />
          {!isExport(terms) && (
            <StateField
              name="onAccount.placeOfSupply"
              label={t('receipts.advance.placeOfSupply')}
            />
          )}
          <TaxOptionField
            name="onAccount.taxOption"
            supplyType={terms.supplyType}
            taxOption={terms.taxOption}
            date={values.date}
          />
          {offersReverseCharge && !isReverseCharge(terms) && (
            <TextButton
              label={t('supplies.reverseCharge.advanceAction')}
              onPress={() => setValue('onAccount.taxOption', 'reverse_charge')}
              style={styles.link}
            />
          )}
          <Divider />
          <AdvanceTaxRows advance={advance} />
          {isAdvanceTaxed(terms) && !isClosed(values.date) && (
            <FiledMonthNotice date={values.date} />
          )}
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({link: {alignSelf: 'flex-start'}});
