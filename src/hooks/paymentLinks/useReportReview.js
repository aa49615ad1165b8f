import {formatRupees} from '@kaambahi/domain/money';
import {linkPaymentSchema} from '@kaambahi/domain/schemas/paymentLinks';
import _ from 'lodash';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '~context/DialogContext';
import {useForm} from '../useForm';
import {usePaymentLinkActions} from './usePaymentLinks';

/** Returns the form that confirms `report`, and the function that dismisses it. */
export function useReportReview(report, onResolved) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {confirmReport, dismissReport} = usePaymentLinkActions();

  const form = useForm({
    schema: linkPaymentSchema,
    initialValues: _.pick(report, ['amount', 'date', 'reference']),
    async onSubmit(fields) {
      await confirmReport(report.id, fields);
      const amount = formatRupees(fields.amount);
      dialogs.showToast({message: t('payments.recorded', {amount})});
      onResolved();
    },
  });

  async function confirmDismissal() {
    const isConfirmed = await dialogs.confirm({
      title: t('paymentLinks.dismiss.title'),
      message: t('paymentLinks.dismiss.message'),
      confirmLabel: t('paymentLinks.dismiss.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dismissReport(report.id);
      dialogs.showToast({message: t('paymentLinks.dismiss.done')});
      onResolved();
    }
  }

  return {form, confirmDismissal};
}
