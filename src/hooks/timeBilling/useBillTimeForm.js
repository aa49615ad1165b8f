import {billTimeSchema} from '@kaambahi/domain/schemas/timeBilling';
import {DEFAULT_GROUPING} from '@kaambahi/domain/timeBilling/charges';
import {timeBillingActions} from '~redux/actions/timeBillingActions';
import {useActions} from '../data/useActions';
import {useForm} from '../forms/useForm';

export function useBillTimeForm({projectId, defaults, onSaved}) {
  const {billTime} = useActions(timeBillingActions);

  return useForm({
    schema: billTimeSchema,
    initialValues: {
      ...defaults,
      hsnSac: defaults.hsnSac ?? '',
      groupBy: DEFAULT_GROUPING,
      from: null,
      to: null,
    },
    onSubmit: async options => onSaved(await billTime(projectId, options)),
  });
}
