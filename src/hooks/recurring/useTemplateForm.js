import {toChargeValues} from '@kaambahi/domain/documents/form';
import {fillMissingCodes} from '@kaambahi/domain/gst/hsnCodes';
import {templateFormSchema} from '@kaambahi/domain/recurring/form';
import {templateSchema} from '@kaambahi/domain/schemas/recurringRules';
import _ from 'lodash';
import {useEditForm} from '../forms/useEditForm';
import {useCodePrompt} from '../gstReturns/useCodePrompt';
import {useRecurringRuleActions} from './useRecurringRules';

export function useTemplateForm({rule, onSaved}) {
  const promptForCode = useCodePrompt();
  const {updateRule} = useRecurringRuleActions();

  return useEditForm({
    record: rule,
    schema: templateFormSchema,
    toFields: ({template}) => templateSchema.parse(template),
    toValues: template => ({
      ...toChargeValues(template),
      poNumber: template.poNumber ?? '',
      ..._.pick(rule.template, ['placeOfSupply', 'taxOption']),
    }),
    updateRecord: (id, {expectedVersion, ...template}) =>
      updateRule(id, {expectedVersion, template}),
    async onSubmit(fields, {saveFields}) {
      const answer = rule.autoIssue
        ? await promptForCode({clientId: rule.clientId, lines: fields.lines})
        : {};
      if (!answer) {
        return;
      }
      const lines = answer.hsnSac
        ? fillMissingCodes(fields.lines, answer.hsnSac)
        : fields.lines;
      await saveFields({...fields, lines});
      onSaved();
    },
  });
}
