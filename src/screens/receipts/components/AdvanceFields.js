import {StyleSheet, View} from 'react-native';
import {getTaxTreatment} from '@kaambahi/domain/documents/totals';
import {
  calculateAdvance,
  proposeAdvanceTds,
} from '@kaambahi/domain/ledger/advances';
import {formatRupees, isPositive, ZERO} from '@kaambahi/domain/money';
import {isTaxed} from '@kaambahi/domain/print/titles';
import {parseAmount} from '@kaambahi/domain/schemas/payments';
import {AmountField, Divider, TextButton, TextField} from '~components';
import {StateField} from '~components/forms/StateField';
import {useFormContext} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useOrganisation} from '~hooks/useSession';
import {GstRateField} from '../../items/components/GstRateField';
import {FiledMonthNotice} from '../../payments/components/FiledMonthNotice';
import {AdvanceTaxRows} from './VoucherSection';

/** The details of an advance of `cash`, with the tax that they lead to. */
export const AdvanceFields = ({cash, tdsRate}) => {
  const {t} = useTranslation();
  const organisation = useOrganisation();
  const {values, setValue} = useFormContext();
  const {onAccount} = values;
  const terms = {
    cash,
    tds: parseAmount(onAccount.tds) ?? ZERO,
    gstRate: organisation.gstin ? onAccount.gstRate : '0',
    placeOfSupply: onAccount.placeOfSupply,
    taxTreatment: getTaxTreatment(organisation, onAccount.placeOfSupply),
  };
  const usualTds = proposeAdvanceTds({...terms, tdsRate});

  return (
    <>
      <TextField
        isOptional
        name="onAccount.description"
        label={t('receipts.advance.description')}
        placeholder={t('receipts.advance.descriptionPlaceholder')}
      />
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
      {isTaxed(terms) && (
        <>
          <GstRateField name="onAccount.gstRate" />
          <StateField
            name="onAccount.placeOfSupply"
            label={t('receipts.advance.placeOfSupply')}
          />
          <Divider />
          <AdvanceTaxRows advance={{...terms, ...calculateAdvance(terms)}} />
          <FiledMonthNotice date={values.date} />
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({link: {alignSelf: 'flex-start'}});
