import {FormSheet} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useClientForm} from '~hooks/clients/useClientForm';
import {ClientBillingFields} from './ClientBillingFields';
import {ClientContactFields} from './ClientContactFields';
import {ClientOptionFields} from './ClientOptionFields';

export const NewClientSheet = ({initialName, onSaved, onClose}) => {
  const {t} = useTranslation();
  const form = useClientForm({initialName, onSaved});

  return (
    <FormSheet
      form={form}
      title={t('clients.new')}
      submitLabel={t('clients.save')}
      onClose={onClose}>
      <ClientBillingFields />
      <ClientContactFields />
      <ClientOptionFields />
    </FormSheet>
  );
};
