import {formatDate} from '@kaambahi/domain/dateFormats';
import {
  formatExchangeRate,
  isUnusualRate,
} from '@kaambahi/domain/exchangeRates';
import {exchangeRateField} from '@kaambahi/domain/schemas/numberFields';
import _ from 'lodash';
import {useDispatch} from 'react-redux';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {latestRates} from '~redux/slices/documentsSlice';
import {useQuery} from '../data/useQuery';

/** Returns `{exchangeRate, date}` of the latest invoice in `currency`, or undefined. */
export const useLatestRate = currency =>
  _.find(useQuery(latestRates).data?.items, {currency});

export const formatRateHint = (t, latest) =>
  latest
    ? t('supplies.rate.latest', {
        rate: latest.exchangeRate,
        date: formatDate(latest.date),
      })
    : t('supplies.rate.hint');

/** Returns a function that asks for the exchange rate of a `{currency, date}`. It resolves to the rate, or to null on cancel. */
export function useRatePrompt() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const dispatch = useDispatch();

  return async function promptForRate({currency, date}) {
    const {items} = await dispatch(latestRates.fetchData());
    const text = await dialogs.prompt({
      title: t('supplies.rate.promptTitle', {date: formatDate(date)}),
      label: t('supplies.rate.promptLabel', {currency}),
      hint: formatRateHint(t, _.find(items, {currency})),
      preset: 'decimal',
      getError: value =>
        exchangeRateField.safeParse(value).error?.issues[0].message,
      confirmLabel: t('supplies.rate.promptConfirm'),
    });
    return text && exchangeRateField.parse(text);
  };
}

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
