import {formatRupees} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import {AmountField, Card, FormPage, Section} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useReceiptForm} from '~hooks/receipts/useReceiptForm';
import {TransferFields} from '~screens/payments/components/TransferFields';
import {AllocationEditor} from './AllocationEditor';

export const ReceiptForm = ({client, invoices}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const {form, handleAmountChange, handleAdjust, handleSpread} = useReceiptForm(
    {
      client,
      invoices,
      onSaved({amount}) {
        dialogs.showToast({
          message: t('payments.recorded', {amount: formatRupees(amount)}),
        });
        navigation.goBack();
      },
    },
  );

  return (
    <FormPage
      form={form}
      title={t('payments.record')}
      subtitle={client.name}
      submitLabel={t('payments.save')}>
      <Card>
        <AmountField
          autoFocus
          name="amount"
          label={t('receipts.amount')}
          hint={t('receipts.amountHint', {
            balance: formatRupees(client.balanceDue),
          })}
          onChange={handleAmountChange}
        />
      </Card>
      <AllocationEditor
        invoices={invoices}
        tdsRate={client.tdsRate}
        onAdjust={handleAdjust}
        onSpread={handleSpread}
      />
      <Section title={t('receipts.details')}>
        <TransferFields />
      </Section>
    </FormPage>
  );
};
