import {isStaged} from '@kaambahi/domain/contracts/stageShares';
import {
  findQuotedRate,
  suggestBillingType,
  suggestProjectName,
} from '@kaambahi/domain/documents/quotes';
import {isHourly} from '@kaambahi/domain/projects/billingTypes';
import {quotedProjectSchema} from '@kaambahi/domain/schemas/projects';
import {useNavigation} from '@react-navigation/native';
import {AppText, FormSheet, Notice, TextField} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useCreateOnce} from '~hooks/forms/useCreateOnce';
import {useForm} from '~hooks/forms/useForm';
import {useQuoteActions} from '~hooks/proposals/useQuotes';
import {BillingFields} from '~screens/projects/components/BillingFields';

/** Converts `quote` to a project. */
export const ProjectSheet = ({quote, hasInvoice, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const {convertToProject} = useQuoteActions();
  const {createOnce} = useCreateOnce(({name}) => name);
  const form = useForm({
    schema: quotedProjectSchema,
    initialValues: {
      // Not sent. It gives the rate its currency.
      clientId: quote.clientId,
      name: suggestProjectName(quote),
      billingType: suggestBillingType(quote, {hasInvoice}),
      includedHours: '',
      hourlyRate: findQuotedRate(quote) ?? '',
    },
    async onSubmit(fields) {
      const project = await createOnce(id =>
        convertToProject(quote.id, {...fields, id}),
      );
      onClose();
      dialogs.showToast({message: t('proposals.convert.projectDone')});
      navigation.navigate('Project', {id: project.id});
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('proposals.convert.toProject')}
      submitLabel={t('proposals.convert.createProject')}
      onClose={onClose}>
      <AppText color="textSecondary">
        {t('proposals.convert.projectMessage')}
      </AppText>
      <TextField name="name" label={t('proposals.convert.projectName')} />
      <BillingFields />
      {isHourly(form.values) && (hasInvoice || isStaged(quote)) && (
        <Notice
          tone="warning"
          message={t('proposals.convert.hourly.warning', {
            context: isStaged(quote) ? 'staged' : undefined,
          })}
        />
      )}
    </FormSheet>
  );
};
