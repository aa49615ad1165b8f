import {useNavigation} from '@react-navigation/native';
import {FormPage, Section} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useClientForm} from '~hooks/clients/useClientForm';
import {ClientBillingFields} from '~screens/fields/client/ClientBillingFields';
import {ClientContactFields} from '~screens/fields/client/ClientContactFields';
import {ClientOptionFields} from '~screens/fields/client/ClientOptionFields';

export const ClientForm = ({title, client}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const form = useClientForm({
    client,
    onExistingChosen: ({id}) => navigation.replace('Client', {id}),
    onSaved({id}) {
      dialogs.showToast({message: t('clients.saved')});
      if (client) {
        navigation.goBack();
      } else {
        navigation.replace('Client', {id});
      }
    },
  });

  return (
    <FormPage form={form} title={title} submitLabel={t('clients.save')}>
      <Section title={t('clients.sections.billing')}>
        <ClientBillingFields />
      </Section>
      <Section title={t('clients.sections.contact')}>
        <ClientContactFields />
      </Section>
      <ClientOptionFields />
    </FormPage>
  );
};
