import {suggestProjectName} from '@kaambahi/domain/documents/quotes';
import {MAX_NAME_LENGTH} from '@kaambahi/domain/limits';
import {useNavigation} from '@react-navigation/native';
import {Button, ButtonRow} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useCreateOnce} from '~hooks/forms/useCreateOnce';
import {useQuoteActions} from '~hooks/proposals/useQuotes';
import {useIsNarrowerThan} from '~hooks/useIsNarrowerThan';

// Below this width, the two full labels do not fit one row.
const MIN_WIDTH_FOR_FULL_LABELS = 390;

export const ConvertButtons = ({quote, hasInvoice}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const {convertToInvoice, convertToProject} = useQuoteActions();
  const {createOnce: createInvoiceOnce} = useCreateOnce();
  const {createOnce: createProjectOnce} = useCreateOnce(({name}) => name);
  const isNarrow = useIsNarrowerThan(MIN_WIDTH_FOR_FULL_LABELS);
  const labelOptions = {context: isNarrow ? 'short' : undefined};

  async function createInvoice() {
    const invoice = await createInvoiceOnce(id =>
      convertToInvoice(quote.id, {id}),
    );
    dialogs.showToast({message: t('proposals.convert.invoiceDone')});
    navigation.navigate('Invoice', {id: invoice.id});
  }

  async function createProject() {
    const name = await dialogs.prompt({
      title: t('proposals.convert.toProject'),
      message: t('proposals.convert.projectMessage'),
      label: t('proposals.convert.projectName'),
      confirmLabel: t('proposals.convert.createProject'),
      initialValue: suggestProjectName(quote),
      maxLength: MAX_NAME_LENGTH,
      isRequired: true,
    });
    if (name) {
      const project = await createProjectOnce(id =>
        convertToProject(quote.id, {id, name}),
      );
      dialogs.showToast({message: t('proposals.convert.projectDone')});
      navigation.navigate('Project', {id: project.id});
    }
  }

  return (
    <ButtonRow>
      {!quote.projectId && (
        <Button
          variant="secondary"
          label={t('proposals.convert.toProject', labelOptions)}
          onPress={createProject}
        />
      )}
      {!hasInvoice && (
        <Button
          variant="main"
          label={t('proposals.convert.toInvoice', labelOptions)}
          onPress={createInvoice}
        />
      )}
    </ButtonRow>
  );
};
