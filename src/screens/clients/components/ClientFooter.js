import {isPositive, ZERO} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '~components';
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

  const canRecordPayment =
    documentType === 'invoice' && isPositive(client.balanceDue ?? ZERO);

  return (
    <ButtonRow>
      {canRecordPayment && (
        <RecordPaymentButton
          variant="secondary"
          onPress={() => navigation.navigate('Receipt', {clientId: client.id})}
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
          icon={canRecordPayment ? undefined : Plus}
          label={t(`documents.types.${documentType}.new`)}
          onPress={openEditor}
        />
      )}
    </ButtonRow>
  );
};
