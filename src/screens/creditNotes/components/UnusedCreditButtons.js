import {useState} from 'react';
import {Button, ButtonRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useLedgerConnection} from '~hooks/data/useLedgerConnection';
import {ApplyCreditSheet} from './ApplyCreditSheet';
import {RefundSheet} from './RefundSheet';

export const UnusedCreditButtons = ({note}) => {
  const {t} = useTranslation();
  const assertConnected = useLedgerConnection();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  // Async, because Button shows a rejection as a toast.
  async function openSheet(name) {
    assertConnected();
    setSheetName(name);
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('creditNotes.refund.action')}
          onPress={() => openSheet('refund')}
        />
        <Button
          variant="main"
          label={t('creditNotes.credit.action')}
          onPress={() => openSheet('credit')}
        />
      </ButtonRow>
      {sheetName === 'refund' && (
        <RefundSheet note={note} onClose={closeSheet} />
      )}
      {sheetName === 'credit' && (
        <ApplyCreditSheet note={note} onClose={closeSheet} />
      )}
    </>
  );
};
