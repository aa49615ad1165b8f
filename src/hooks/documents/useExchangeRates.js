import {formatDate} from '@kaambahi/domain/dateFormats';
import {
  formatExchangeRate,
  isUnusualRate,
} from '@kaambahi/domain/exchangeRates';
import _ from 'lodash';
import {useDispatch} from 'react-redux';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {latestRates} from '~redux/slices/documentsSlice';
import {useQuery} from '../data/useQuery';

/** Returns `{exchangeRate, date}` of the latest invoice in `currency`, or undefined. */
export const useLatestRate = currency =>
  _.find(useQuery(latestRates).data?.items, {currency});

/** Returns a function that resolves to whether a `{currency, exchangeRate}` may be used. It asks about one that is far from the last. */
export function useConfirmRate() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const dispatch = useDispatch();

  return async function confirmRate({currency, exchangeRate}) {
    if (!exchangeRate) {
      return true;
    }
    const {items} = await dispatch(latestRates.fetchData());
    const latest = _.find(items, {currency});
    if (!latest || !isUnusualRate(exchangeRate, latest.exchangeRate)) {
      return true;
    }
    return dialogs.confirm({
      title: t('supplies.rate.unusual.title', {
        rate: formatExchangeRate({currency, exchangeRate}),
      }),
      message: t('supplies.rate.unusual.message', {
        rate: latest.exchangeRate,
        date: formatDate(latest.date),
      }),
      confirmLabel: t('supplies.rate.unusual.confirm'),
      cancelLabel: t('supplies.rate.unusual.cancel'),
    });
  };
}
