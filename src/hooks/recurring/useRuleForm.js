import {fillMissingCodes} from '@kaambahi/domain/gst/hsnCodes';
import {
  buildNewRuleValues,
  pickFormSettings,
  previewRule,
  toRuleValues,
} from '@kaambahi/domain/recurring/form';
import {
  hasMonthToken,
  tokeniseMonths,
} from '@kaambahi/domain/recurring/monthTokens';
import {ruleFormSchema} from '@kaambahi/domain/schemas/recurringRules';
import {useEditForm} from '../forms/useEditForm';
import {useCodePrompt} from '../gstReturns/useCodePrompt';
import {useToday} from '../useToday';
import {useRecurringRuleActions} from './useRecurringRules';
import {useRunQuestions} from './useRunQuestions';

/** Replaces `hsnSac` by a template in which the uncoded `lines` have it. */
const applyCode = ({hsnSac, ...fields}, {lines}) =>
  hsnSac
    ? {...fields, template: {lines: fillMissingCodes(lines, hsnSac)}}
    : fields;

function buildNewRuleFields(fields, invoice, {followsMonth}) {
  const lines = followsMonth
    ? tokeniseMonths(invoice.lines, invoice.date)
    : invoice.lines;
  return {
    ...(lines.some(hasMonthToken) && {template: {lines}}),
    ...applyCode(fields, {lines}),
    templateDocId: invoice.id,
  };
}

/** Edits `rule`, or creates one from `invoice`. `preview` is the rule that saving would give. */
export function useRuleForm({rule, invoice, onSaved}) {
  const today = useToday();
  const promptForCode = useCodePrompt();
  const {askAboutSchedule} = useRunQuestions();
  const {createRule, updateRule} = useRecurringRuleActions();

  async function submitRule(fields, {getChanges, saveFields}) {
    const settings = pickFormSettings(fields);
    const {clientId} = rule ?? invoice;
    const {lines} = rule?.template ?? invoice;
    // Nobody reviews an automatically issued run, so its codes are settled here.
    const codeAnswer = fields.autoIssue
      ? await promptForCode({clientId, lines})
      : {};
    if (!codeAnswer) {
      return;
    }
    const scheduleAnswer = rule
      ? await askAboutSchedule(rule, getChanges(settings))
      : {};
    if (!scheduleAnswer) {
      return;
    }
    const extraFields = {...scheduleAnswer, hsnSac: codeAnswer.hsnSac};
    // A merged schedule has other runs, so its questions must be asked again.
    onSaved(await saveFields(settings, {extraFields, needsReview: true}));
  }

  const form = useEditForm({
    record: rule,
    schema: ruleFormSchema,
    toValues: toRuleValues,
    newValues: invoice && buildNewRuleValues(invoice),
    createRecord: fields =>
      createRule(buildNewRuleFields(fields, invoice, form.values)),
    updateRecord: (id, changes, {record}) =>
      updateRule(id, applyCode(changes, record.template)),
    onSubmit: submitRule,
  });

  return {form, preview: previewRule(form.values, {rule, invoice, today})};
}
