import {getRuleStatus} from '@kaambahi/domain/recurring/rules';
import {Card, FormPage, Notice, SwitchField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useRuleForm} from '~hooks/recurring/useRuleForm';
import {ScheduleFields} from './ScheduleFields';
import {SourceInvoice} from './SourceInvoice';
import {UpcomingRuns} from './UpcomingRuns';

export const RuleForm = ({title, rule, invoice, onSaved}) => {
  const {t} = useTranslation();
  const {form, preview} = useRuleForm({rule, invoice, onSaved});

  return (
    <FormPage
      form={form}
      title={title}
      subtitle={(rule ?? invoice).clientName}
      submitLabel={t(rule ? 'common.save' : 'recurring.setup.submit')}>
      {invoice && <SourceInvoice invoice={invoice} />}
      <Card>
        <ScheduleFields invoiceDate={invoice?.date} />
        <SwitchField
          name="autoIssue"
          label={t('recurring.setup.autoIssue')}
          hint={t(
            form.values.autoIssue
              ? 'recurring.setup.autoIssueOn'
              : 'recurring.setup.autoIssueOff',
          )}
        />
      </Card>
      {preview?.active && <UpcomingRuns rule={preview} />}
      {preview && !preview.active && (
        <Notice
          tone="warning"
          message={t(`recurring.setup.noRuns.${getRuleStatus(preview)}`)}
        />
      )}
    </FormPage>
  );
};
