import {getRuleClient} from '@kaambahi/domain/recurring/template';
import {Card, FormPage, Notice} from '~components';
import {PoNumberField} from '~components/forms/PoNumberField';
import {useTranslation} from '~context/TranslationContext';
import {useTemplateForm} from '~hooks/recurring/useTemplateForm';
import {ChargeSections} from '~screens/documents/components/editor/ChargeSections';
import {useFormTotals} from '~hooks/documents/useFormTotals';

export const TemplateForm = ({title, rule, onSaved}) => {
  const {t} = useTranslation();
  const form = useTemplateForm({rule, onSaved});
  const totals = useFormTotals(form.values, getRuleClient(rule));

  return (
    <FormPage
      form={{...form, totals, runDate: rule.nextRunDate}}
      title={title}
      subtitle={rule.clientName}>
      <Notice message={t('recurring.linesNotice')} />
      <ChargeSections
        afterTotals={
          <Card>
            <PoNumberField isOffered />
          </Card>
        }
      />
    </FormPage>
  );
};
