import {
  templateFormSchema,
  toTemplateValues,
} from '@kaambahi/domain/recurring/form';
import {pickChanges} from '@kaambahi/domain/schemas/parsing';
import {useState} from 'react';
import {useForm} from '../forms/useForm';
import {useRecurringRuleActions} from './useRecurringRules';

export function useTemplateForm({rule, onSaved}) {
  const {updateRule} = useRecurringRuleActions();
  const [openedTemplate] = useState(rule.template);
  const [initialValues] = useState(() => toTemplateValues(rule));

  return useForm({
    schema: templateFormSchema,
    initialValues,
    async onSubmit(fields) {
      await updateRule(rule.id, {
        template: pickChanges(openedTemplate, fields),
      });
      onSaved();
    },
  });
}
