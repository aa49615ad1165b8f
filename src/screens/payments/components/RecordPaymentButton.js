import {Button} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useLedgerConnection} from '~hooks/data/useLedgerConnection';

export const RecordPaymentButton = ({variant = 'main', onPress}) => {
  const {t} = useTranslation();
  const assertConnected = useLedgerConnection();

  // Async, because Button shows a rejection as a toast.
  async function handlePress() {
    assertConnected();
    onPress();
  }

  return (
    <Button
      variant={variant}
      label={t('payments.record')}
      onPress={handlePress}
    />
  );
};
