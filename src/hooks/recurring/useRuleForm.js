import {fillMissingCodes} from '@kaambahi/domain/gst/hsnCodes';
import {
  buildNewRuleValues,
  pickFormSettings,
  previewRule,
  toRuleValues,
} from '@kaambahi/domain/recurring/form';
import {pickChanges} from '@kaambahi/domain/schemas/parsing';
import {ruleFormSchema} from '@kaambahi/domain/schemas/recurringRules';
import {useState} from 'react';
import {useRecordId} from '../data/useRecordId';
import {useForm} from '../forms/useForm';
import {useCodePrompt} from '../gstReturns/useCodePrompt';
import {useToday} from '../useToday';
import {useRecurringRuleActions} from './useRecurringRules';
import {useRunQuestions} from './useRunQuestions';

/** Edits `rule`, or creates one from `invoice`. `preview` is the rule that saving would give. */
export function useRuleForm({rule, invoice, onSaved}) {
  const newId = useRecordId();
  const today = useToday();
  const promptForCode = useCodePrompt();
  const {askAboutSchedule} = useRunQuestions();
  const {createRule, updateRule} = useRecurringRuleActions();
  // Changes are relative to the rule as opened, so that a run made meanwhile still counts.
  const [openedRule] = useState(rule);

  async function saveChanges(settings, template) {
    const changes = pickChanges(openedRule, settings);
    const answer = await askAboutSchedule(rule, changes);
    if (answer) {
      onSaved(await updateRule(rule.id, {...changes, ...answer, template}));
    }
  }

  const saveNewRule = async (settings, template) =>
    onSaved(
      await createRule({
        ...settings,
        template,
        id: newId,
        templateDocId: invoice.id,
      }),
    );

  const saveRule = rule ? saveChanges : saveNewRule;

  async function submitRule(fields) {
    const {lines} = rule?.template ?? invoice;
    // Nobody reviews an automatically issued run, so its codes are settled here.
    const answer = fields.autoIssue ? await promptForCode(lines) : {};
    if (answer) {
      const template = answer.hsnSac && {
        lines: fillMissingCodes(lines, answer.hsnSac),
      };
      await saveRule(pickFormSettings(fields), template);
    }
  }

  const form = useForm({
    schema: ruleFormSchema,
    initialValues: rule ? toRuleValues(rule) : buildNewRuleValues(invoice),
    onSubmit: submitRule,
  });

  return {form, preview: previewRule(form.values, {rule, invoice, today})};
}
