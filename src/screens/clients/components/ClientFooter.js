import {useNavigation} from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Plus from 'lucide-react-native/icons/plus';
import {Button, ButtonRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useClientArchiving} from '~hooks/clients/useClientArchiving';
import {RecordPaymentButton} from '~screens/payments/components/RecordPaymentButton';

export const ClientFooter = ({client, documentType}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {restoreClient} = useClientArchiving(client);
  const openEditor = () =>
    navigation.navigate('DocumentEditor', {
      type: documentType,
      clientId: client.id,
    });

  const createLabel = t(`documents.types.${documentType}.new`);
  const canRecordPayment = documentType === 'invoice';

  return (
    <ButtonRow>
      {canRecordPayment && (
        <RecordPaymentButton
          variant="secondary"
          onPress={() =>
            navigation.navigate('ReceiptEditor', {clientId: client.id})
          }
        />
      )}
      {client.archived ? (
        <Button
          variant="secondary"
          icon={ArchiveRestore}
          label={t('clients.restore.action')}
          onPress={restoreClient}
        />
      ) : (
        <Button
          variant="main"
          icon={Plus}
          // The short label keeps both buttons on one row of a 320-point screen.
          label={
            canRecordPayment ? t('documents.types.invoice.name') : createLabel
          }
          aria-label={createLabel}
          onPress={openEditor}
        />
      )}
    </ButtonRow>
  );
};
