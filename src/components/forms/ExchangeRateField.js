import {formatExchangeRate} from '@kaambahi/domain/exchangeRates';
import {useTranslation} from '~context/TranslationContext';
import {formatRateHint, useLatestRate} from '~hooks/documents/useExchangeRates';
import {TextField} from './fields';

/** Binds `exchangeRate`, and shows the last one used. */
export const ExchangeRateField = ({currency, isOptional, onChange}) => {
  const {t} = useTranslation();
  const latest = useLatestRate(currency);

  return (
    <TextField
      isOptional={isOptional}
      name="exchangeRate"
      preset="decimal"
      prefix={formatExchangeRate({currency, exchangeRate: ''})}
      label={t('supplies.rate.name')}
      hint={formatRateHint(t, latest)}
      onChange={onChange}
    />
  );
};
