import {useTranslation} from 'react-i18next';
import {Button} from '~components';
import {useLedgerConnection} from '~hooks/useLedgerConnection';

export const RecordPaymentButton = ({onPress}) => {
  const {t} = useTranslation();
  const assertConnected = useLedgerConnection();

  // Async, because Button shows a rejection as a toast.
  async function handlePress() {
    assertConnected();
    onPress();
  }

  return (
    <Button variant="main" label={t('payments.record')} onPress={handlePress} />
  );
};
