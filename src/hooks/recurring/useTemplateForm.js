import {fillMissingCodes} from '@kaambahi/domain/gst/hsnCodes';
import {
  templateFormSchema,
  toTemplateValues,
} from '@kaambahi/domain/recurring/form';
import {pickChanges} from '@kaambahi/domain/schemas/parsing';
import {useState} from 'react';
import {useForm} from '../forms/useForm';
import {useCodePrompt} from '../gstReturns/useCodePrompt';
import {useRecurringRuleActions} from './useRecurringRules';

export function useTemplateForm({rule, onSaved}) {
  const promptForCode = useCodePrompt();
  const {updateRule} = useRecurringRuleActions();
  const [openedTemplate] = useState(rule.template);
  const [initialValues] = useState(() => toTemplateValues(rule));

  return useForm({
    schema: templateFormSchema,
    initialValues,
    async onSubmit(fields) {
      const answer = rule.autoIssue ? await promptForCode(fields.lines) : {};
      if (!answer) {
        return;
      }
      const lines = answer.hsnSac
        ? fillMissingCodes(fields.lines, answer.hsnSac)
        : fields.lines;
      await updateRule(rule.id, {
        template: pickChanges(openedTemplate, {...fields, lines}),
      });
      onSaved();
    },
  });
}
