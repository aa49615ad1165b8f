import {isForeign} from '@kaambahi/domain/currencies';
import {useNavigation} from '@react-navigation/native';
import {FormPage, Section, SwitchField, TextField} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useClientForm} from '~hooks/clients/useClientForm';
import {useOrganisation} from '~hooks/useSession';
import {ClientBillingFields} from './ClientBillingFields';
import {ClientContactFields} from './ClientContactFields';

export const ClientForm = ({title, client}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const {termsDays} = useOrganisation();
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
      <Section title={t('clients.sections.terms')}>
        {!isForeign(form.values) && (
          <TextField
            isOptional
            name="tdsRate"
            preset="decimal"
            suffix="%"
            label={t('clients.fields.tdsRate')}
            hint={t('clients.hints.tdsRate')}
          />
        )}
        <TextField
          isOptional
          name="termsDays"
          preset="integer"
          label={t('clients.fields.termsDays')}
          hint={t('clients.hints.termsDays', {termsDays})}
        />
        <SwitchField
          name="poRequired"
          label={t('clients.fields.poRequired')}
          hint={t('clients.hints.poRequired')}
        />
      </Section>
    </FormPage>
  );
};
