import _ from 'lodash';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatRupees} from '@kaambahi/domain/money';
import {useTranslation} from '~context/TranslationContext';
import {useCreateOnce} from '../forms/useCreateOnce';

/** As `useCreateOnce`, for a receipt, payment or adjustment. */
export function useCreateMoneyOnce() {
  const {t} = useTranslation();
  return useCreateOnce(({amount, date, reference, reason}) =>
    _.compact([
      t('payments.amountOnDate', {
        amount: formatRupees(amount),
        date: formatDate(date),
      }),
      reference,
      reason,
    ]).join(' · '),
  );
}
