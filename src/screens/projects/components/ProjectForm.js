import {PROJECT_STATUSES} from '@kaambahi/domain/projects/status';
import {useNavigation} from '@react-navigation/native';
import {
  Card,
  DateField,
  FormPage,
  MultiSelectField,
  Section,
  SelectField,
  TextField,
} from '~components';
import {PoNumberField} from '~components/forms/PoNumberField';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useClient} from '~hooks/clients/useClients';
import {useActiveMembers} from '~hooks/members/useMembers';
import {useProjectForm} from '~hooks/projects/useProjectForm';
import {ClientField} from '~screens/fields/client/ClientField';
import {BillableFromField} from './BillableFromField';
import {BillingFields} from './BillingFields';
import {TemplateField} from './TemplateField';

export const ProjectForm = ({title, project}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const members = useActiveMembers();
  const form = useProjectForm({
    project,
    onSaved({id}) {
      dialogs.showToast({message: t('projects.saved')});
      if (project) {
        navigation.goBack();
      } else {
        navigation.replace('Project', {id});
      }
    },
  });
  const {client} = useClient(form.values.clientId);

  return (
    <FormPage form={form} title={title} submitLabel={t('projects.save')}>
      <Card>
        <TextField name="name" label={t('projects.fields.name')} />
        <ClientField
          isOptional
          name="clientId"
          label={t('projects.fields.client')}
          selectedLabel={project?.clientName}
        />
        {!project && <TemplateField />}
        <MultiSelectField
          name="memberIds"
          label={t('projects.fields.members')}
          hint={t(
            project ? 'projects.hints.removal' : 'projects.hints.members',
          )}
          options={members.map(({id, name, role}) => ({
            value: id,
            label: name,
            description: t(`menu.roles.${role}`),
          }))}
        />
        <SelectField
          name="status"
          label={t('projects.fields.status')}
          options={PROJECT_STATUSES.map(value => ({
            value,
            label: t(`projects.statuses.${value}`),
          }))}
        />
      </Card>
      <Section title={t('projects.sections.plan')}>
        <DateField name="startDate" label={t('projects.fields.startDate')} />
        <DateField
          isOptional
          isClearable
          name="endDate"
          label={t('projects.fields.endDate')}
          minimumDate={form.values.startDate}
        />
        <TextField
          isOptional
          name="budgetHours"
          label={t('projects.fields.budgetHours')}
          preset="decimal"
          suffix={t('projects.hoursSuffix')}
        />
      </Section>
      <Section title={t('projects.sections.billing')}>
        <BillingFields isSaved={Boolean(project)} />
        {project && <BillableFromField project={project} />}
        {form.values.clientId && (
          <PoNumberField
            isOffered={client?.poRequired}
            hint={t('contracts.po.hints.project')}
          />
        )}
      </Section>
    </FormPage>
  );
};
