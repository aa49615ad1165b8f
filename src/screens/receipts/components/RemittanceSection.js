import {paysByRemittance} from '@kaambahi/domain/clients';
import {isForeign} from '@kaambahi/domain/currencies';
import {formatExchangeRate} from '@kaambahi/domain/exchangeRates';
import {isStanding} from '@kaambahi/domain/ledger/allocations';
import {isOpeningMoney} from '@kaambahi/domain/ledger/openingMoney';
import {getReceiptRate} from '@kaambahi/domain/ledger/remittancePreview';
import {MAX_NAME_LENGTH} from '@kaambahi/domain/limits';
import {formatRupees, isZero, sumMoneyBy} from '@kaambahi/domain/money';
import {DetailRow, Section} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useClient} from '~hooks/clients/useClients';
import {useReasonPrompt} from '~hooks/forms/useReasonPrompt';
import {useReceiptActions} from '~hooks/receipts/useReceipts';
import {buildGainRow} from '~screens/payments/components/gainRow';

/** What the banks made of money from abroad, and its certificate. */
export const RemittanceSection = ({receipt}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const promptForText = useReasonPrompt();
  const {saveCertificate} = useReceiptActions();
  const {client} = useClient(receipt.clientId);
  const {id, currency, items, certificateNumber} = receipt;

  if (!paysByRemittance(client ?? receipt) || isOpeningMoney(receipt)) {
    return null;
  }

  async function submitNumber(number) {
    await saveCertificate(id, {
      certificateNumber: number,
      expectedNumber: certificateNumber,
    });
    dialogs.showToast({message: t('remittances.certificate.saved')});
  }

  const certificateAction = {
    label: t(`remittances.certificate.${certificateNumber ? 'change' : 'add'}`),
    onPress: () =>
      promptForText(
        {
          title: t('remittances.certificate.title'),
          message: t('remittances.certificate.message'),
          label: t('remittances.certificate.label'),
          confirmLabel: t('common.save'),
          maxLength: MAX_NAME_LENGTH,
          isDestructive: false,
          initialValue: certificateNumber,
        },
        submitNumber,
      ),
  };
  const uses = [...(items ?? []), ...(receipt.refunds ?? [])];
  const exchangeGainInr = sumMoneyBy(
    uses.filter(isStanding),
    'exchangeGainInr',
  );

  return (
    <Section
      title={t('remittances.title')}
      action={isStanding(receipt) && certificateAction}>
      <DetailRow
        label={t('remittances.received')}
        value={formatRupees(receipt.receivedInr)}
      />
      <DetailRow
        label={t('remittances.charges')}
        value={formatRupees(receipt.chargesInr)}
      />
      {isForeign(receipt) && (
        <DetailRow
          label={t('supplies.rate.name')}
          value={formatExchangeRate({
            currency,
            exchangeRate: getReceiptRate(receipt),
          })}
        />
      )}
      {!isZero(exchangeGainInr) && (
        <DetailRow {...buildGainRow(t, exchangeGainInr)} />
      )}
      <DetailRow
        label={t('remittances.certificate.name')}
        value={certificateNumber}
      />
    </Section>
  );
};
