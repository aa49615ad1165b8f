import {paysByRemittance} from '@kaambahi/domain/clients';
import {useNavigation} from '@react-navigation/native';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatMoney, sumMoneyBy} from '@kaambahi/domain/money';
import {
  AmountField,
  ButtonRow,
  Card,
  DetailRow,
  FormPage,
  Section,
  SubmitButton,
} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {RemittanceFields} from '~screens/payments/components/RemittanceFields';
import {
  MethodField,
  ReceivedDateField,
  ReferenceField,
} from '../../payments/components/TransferFields';
import {useReceiptForm} from '../useReceiptForm';
import {useTransferOrigin} from '../useTransferOrigin';
import {AllocationEditor} from './AllocationEditor';
import {CorrectionNotice} from './CorrectionNotice';
import {DismissReportButton} from './DismissReportButton';
import {OnAccountSection} from './OnAccountSection';
import {ReportNotice} from './ReportNotice';

function leaveForm(navigation, {line, replaced}, receipt) {
  if (line) {
    // Past the deposit's own screen too.
    navigation.pop(2);
  } else if (replaced) {
    navigation.popTo('Receipt', {id: receipt.id});
  } else if (receipt.onAccount) {
    navigation.replace('Receipt', {id: receipt.id});
  } else {
    navigation.goBack();
  }
}

export const ReceiptForm = props => {
  const {client, invoices, line, report, replaced} = props;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const origin = useTransferOrigin({line, report, invoices});
  const {form, handleAmountChange, handleAdjust, handleSpread} = useReceiptForm(
    {
      ...props,
      origin,
      onSaved(receipt) {
        dialogs.showToast({
          message: t('payments.recorded', {
            amount: formatMoney(receipt.amount, client.currency),
          }),
        });
        leaveForm(navigation, props, receipt);
      },
    },
  );
  const isRemitted = paysByRemittance(client);
  const textKey = replaced
    ? 'receipts.correct'
    : `receipts.origins.${origin.kind}`;

  return (
    <FormPage
      form={form}
      title={t(`${textKey}.title`)}
      subtitle={client.name}
      footer={
        <ButtonRow>
          {report && <DismissReportButton report={report} />}
          <SubmitButton label={t(`${textKey}.save`)} />
        </ButtonRow>
      }>
      {report && <ReportNotice report={report} />}
      {replaced && <CorrectionNotice receipt={replaced} />}
      <Card>
        <AmountField
          autoFocus={form.values.amount === ''}
          name="amount"
          currency={client.currency}
          label={t(isRemitted ? 'remittances.settled' : 'receipts.amount')}
          hint={t(
            isRemitted
              ? 'remittances.settledHint'
              : `receipts.origins.${origin.kind}.amountHint`,
            {
              context: invoices.length > 0 ? 'due' : undefined,
              balance: formatMoney(
                sumMoneyBy(invoices, 'balance'),
                client.currency,
              ),
            },
          )}
          onChange={handleAmountChange}
        />
        {isRemitted && <RemittanceFields invoices={invoices} />}
        {report && <ReferenceField isOptional={false} />}
      </Card>
      {invoices.length + form.values.allocations.length > 0 && (
        <AllocationEditor
          invoices={invoices}
          tdsRate={client.tdsRate}
          onAdjust={handleAdjust}
          onSpread={handleSpread}
        />
      )}
      <OnAccountSection client={client} />
      <Section title={t('receipts.details')}>
        {line ? (
          <DetailRow label={t('payments.date')} value={formatDate(line.date)} />
        ) : (
          <ReceivedDateField />
        )}
        {origin.kind === 'typed' && <MethodField />}
        {!report && <ReferenceField />}
      </Section>
    </FormPage>
  );
};
