import {isForeign} from '@kaambahi/domain/currencies';
import {
  expandMonths,
  hasMonthToken,
  tokeniseMonths,
} from '@kaambahi/domain/recurring/monthTokens';
import {
  exceedsDueRunLimit,
  getRuleStatus,
  MAX_DUE_RUN_COUNT,
} from '@kaambahi/domain/recurring/rules';
import {Card, FormPage, Notice, SwitchField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useRuleForm} from '~hooks/recurring/useRuleForm';
import {useToday} from '~hooks/useToday';
import {ScheduleFields} from './ScheduleFields';
import {SourceInvoice} from './SourceInvoice';
import {UpcomingRuns} from './UpcomingRuns';

const RulePreview = ({rule}) => {
  const {t} = useTranslation();
  const today = useToday();

  if (exceedsDueRunLimit(rule, today)) {
    return (
      <Notice
        tone="danger"
        message={t('refusals.too_many_due_runs', {maxCount: MAX_DUE_RUN_COUNT})}
      />
    );
  }
  return rule.active ? (
    <UpcomingRuns rule={rule} />
  ) : (
    <Notice
      tone="warning"
      message={t(`recurring.setup.noRuns.${getRuleStatus(rule)}`)}
    />
  );
};

/** Shown if a line of `invoice` names its own month or the one before. */
const FollowsMonthField = ({invoice: {lines, date}, startDate, isOn}) => {
  const {t} = useTranslation();
  const index = tokeniseMonths(lines, date).findIndex(hasMonthToken);
  const runLines = expandMonths(
    isOn ? tokeniseMonths(lines, date) : lines,
    startDate,
  );

  return (
    index >= 0 && (
      <SwitchField
        name="followsMonth"
        label={t('recurring.setup.followsMonth')}
        hint={t('recurring.setup.followsMonthHint', {
          description: runLines[index].description,
        })}
      />
    )
  );
};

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
        {isForeign(invoice ?? rule) ? (
          <Notice message={t('supplies.rate.recurring')} />
        ) : (
          <SwitchField
            name="autoIssue"
            label={t('recurring.setup.autoIssue')}
            hint={t(
              form.values.autoIssue
                ? 'recurring.setup.autoIssueOn'
                : 'recurring.setup.autoIssueOff',
            )}
          />
        )}
        {form.values.autoIssue && (
          <SwitchField
            name="autoEmail"
            label={t('recurring.setup.autoEmail')}
            hint={t('recurring.setup.autoEmailHint')}
          />
        )}
        {invoice && (
          <FollowsMonthField
            invoice={invoice}
            startDate={form.values.startDate}
            isOn={form.values.followsMonth}
          />
        )}
      </Card>
      {preview && <RulePreview rule={preview} />}
    </FormPage>
  );
};
