import {Page} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useRecurringRule} from '~hooks/recurring/useRecurringRules';
import {useDocument} from '~hooks/documents/useDocuments';
import {RuleForm} from './components/RuleForm';

/** Params: `{id}` to edit a rule, or `{invoiceId}` to create one. */
export const RecurringSetupScreen = ({route, navigation}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {id, invoiceId} = route.params;
  const {rule, request: ruleRequest} = useRecurringRule(id);
  const {document: invoice, request: invoiceRequest} = useDocument(invoiceId);
  const request = id ? ruleRequest : invoiceRequest;
  const title = t(id ? 'recurring.editSchedule' : 'recurring.make');

  function showRule(saved) {
    dialogs.showToast({message: t('recurring.saved')});
    if (id) {
      navigation.goBack();
    } else {
      navigation.replace('RecurringRule', {id: saved.id});
    }
  }

  return request.hasData ? (
    <RuleForm title={title} rule={rule} invoice={invoice} onSaved={showRule} />
  ) : (
    <Page isCompact title={title} request={request} />
  );
};
