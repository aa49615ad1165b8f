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
import {useToday} from '../useToday';
import {useRecurringRuleActions} from './useRecurringRules';

/** Edits `rule`, or creates one from `invoice`. `preview` is the rule that saving would give. */
export function useRuleForm({rule, invoice, onSaved}) {
  const newId = useRecordId();
  const today = useToday();
  const {createRule, updateRule} = useRecurringRuleActions();
  // Changes are relative to the rule as opened, so that a run made meanwhile still counts.
  const [openedRule] = useState(rule);

  const saveRule = settings =>
    rule
      ? updateRule(rule.id, pickChanges(openedRule, settings))
      : createRule({...settings, id: newId, templateDocId: invoice.id});

  const form = useForm({
    schema: ruleFormSchema,
    initialValues: rule ? toRuleValues(rule) : buildNewRuleValues(invoice),
    onSubmit: async fields => onSaved(await saveRule(pickFormSettings(fields))),
  });

  return {form, preview: previewRule(form.values, {rule, invoice, today})};
}
