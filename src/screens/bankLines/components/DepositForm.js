import {formatRupees} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import {AmountField, Card, FormPage} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useDepositForm} from '~hooks/bankLines/useDepositForm';
import {AllocationEditor} from '~screens/receipts/components/AllocationEditor';

export const DepositForm = ({line, client, invoices, suggestedAllocations}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const form = useDepositForm({
    line,
    client,
    invoices,
    suggestedAllocations,
    onSaved: () => navigation.popTo('Deposits'),
  });

  return (
    <FormPage
      form={form}
      title={t('bankLines.allocate.title')}
      subtitle={client.name}
      submitLabel={t('bankLines.allocate.submit')}>
      <Card>
        <AmountField
          name="amount"
          label={t('bankLines.allocate.amount')}
          hint={t('bankLines.allocate.amountHint', {
            amount: formatRupees(line.unmatchedAmount),
          })}
        />
      </Card>
      <AllocationEditor invoices={invoices} tdsRate={client.tdsRate} />
    </FormPage>
  );
};
