import {formatMoney} from '@kaambahi/domain/money';
import {billTimeSchema} from '@kaambahi/domain/schemas/timeBilling';
import {DEFAULT_GROUPING} from '@kaambahi/domain/timeBilling/charges';
import {useConfirmRate} from '../documents/useExchangeRates';
import {useCreateOnce} from '../forms/useCreateOnce';
import {useForm} from '../forms/useForm';
import {useTimeBillingActions} from './useTimeBilling';

export function useBillTimeForm({projectId, currency, defaults, onSaved}) {
  const {billTime} = useTimeBillingActions();
  const confirmRate = useConfirmRate();
  const {createOnce} = useCreateOnce(
    ({clientName, total}) => `${clientName} · ${formatMoney(total, currency)}`,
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
    async onSubmit(options) {
      // The rate prices the expenses, which a later correction of it leaves unchanged.
      if (await confirmRate({currency, exchangeRate: options.exchangeRate})) {
        onSaved(await createOnce(id => billTime(projectId, {...options, id})));
      }
    },
  });
}
