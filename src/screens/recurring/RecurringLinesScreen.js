import {Page} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useRecurringRule} from '~hooks/recurring/useRecurringRules';
import {TemplateForm} from './components/TemplateForm';

export const RecurringLinesScreen = ({route, navigation}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {rule, request} = useRecurringRule(route.params.id);
  const title = t('recurring.editLines');

  function closeEditor() {
    dialogs.showToast({message: t('recurring.saved')});
    navigation.goBack();
  }

  return rule ? (
    <TemplateForm title={title} rule={rule} onSaved={closeEditor} />
  ) : (
    <Page isCompact title={title} request={request} />
  );
};
