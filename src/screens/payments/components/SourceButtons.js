import {isPositive} from '@kaambahi/domain/money';
import {Button, ButtonRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useLedgerConnection} from '~hooks/data/useLedgerConnection';
import {ApplySheet} from './ApplySheet';
import {RefundSheet} from './RefundSheet';

/**
 * Refunds or applies what is left of a credit note or a receipt. `source` is `{clientId, date, currency,
 * available, refundable, summary, applyTextKey, apply(fields), refund(fields)}`. The sheets
 * stand apart from the buttons, so that they outlive a footer that goes when nothing is left.
 */
export const SourceButtons = ({source, onOpenSheet}) => {
  const {t} = useTranslation();
  const assertConnected = useLedgerConnection();

  // Async, because Button shows a rejection as a toast.
  async function openSheet(name) {
    assertConnected();
    onOpenSheet(name);
  }

  return (
    <ButtonRow>
      {isPositive(source.refundable) && (
        <Button
          variant="secondary"
          label={t('payments.adjustments.refund.action')}
          onPress={() => openSheet('refund')}
        />
      )}
      <Button
        variant="main"
        label={t(`${source.applyTextKey}.action`)}
        onPress={() => openSheet('apply')}
      />
    </ButtonRow>
  );
};

export const SourceSheets = ({source, sheetName, onClose}) => (
  <>
    {sheetName === 'refund' && (
      <RefundSheet source={source} onClose={onClose} />
    )}
    {sheetName === 'apply' && <ApplySheet source={source} onClose={onClose} />}
  </>
);
