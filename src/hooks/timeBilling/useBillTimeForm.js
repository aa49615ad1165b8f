import {formatMoney} from '@kaambahi/domain/money';
import {billTimeSchema} from '@kaambahi/domain/schemas/timeBilling';
import {DEFAULT_GROUPING} from '@kaambahi/domain/timeBilling/charges';
import {useCreateOnce} from '../forms/useCreateOnce';
import {useForm} from '../forms/useForm';
import {useTimeBillingActions} from './useTimeBilling';

export function useBillTimeForm({projectId, defaults, onSaved}) {
  const {billTime} = useTimeBillingActions();
  const {createOnce} = useCreateOnce(
    ({clientName, total, currency}) =>
      `${clientName} · ${formatMoney(total, currency)}`,
  );

  return useForm({
    schema: billTimeSchema,
    initialValues: {
      ...defaults,
      hsnSac: defaults.hsnSac ?? '',
      groupBy: DEFAULT_GROUPING,
      includeExpenses: true,
      exchangeRate: '',
      from: null,
      to: null,
    },
    onSubmit: async options =>
      onSaved(await createOnce(id => billTime(projectId, {...options, id}))),
  });
}
