import _ from 'lodash';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatMoney} from '@kaambahi/domain/money';
import {useTranslation} from '~context/TranslationContext';
import {useCreateOnce} from '../forms/useCreateOnce';

/** As `useCreateOnce`, for a receipt, payment or adjustment. */
export function useCreateMoneyOnce() {
  const {t} = useTranslation();
  return useCreateOnce(({amount, currency, date, reference, reason}) =>
    _.compact([
      t('payments.amountOnDate', {
        amount: formatMoney(amount, currency),
        date: formatDate(date),
      }),
      reference,
      reason,
    ]).join(' · '),
  );
}
