import {
  GST_CATEGORIES,
  isOverseas,
  isZeroRatedClient,
} from '@kaambahi/domain/clients';
import {COUNTRY_NAMES, HOME_COUNTRY} from '@kaambahi/domain/countries';
import {
  CURRENCIES,
  HOME_CURRENCY,
  proposeCurrency,
} from '@kaambahi/domain/currencies';
import _ from 'lodash';
import {SegmentedField, SelectField} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';

const COUNTRY_OPTIONS = _.sortBy(
  _.map(_.omit(COUNTRY_NAMES, HOME_COUNTRY), (label, value) => ({
    value,
    label,
  })),
  ({label}) => _.deburr(label),
);

const CURRENCY_OPTIONS = _.map(CURRENCIES, ({name}, value) => ({
  value,
  label: `${name} (${value})`,
}));

// The values of the fields that each category hides.
const HIDDEN_VALUES = {
  domestic: {country: HOME_COUNTRY, currency: HOME_CURRENCY},
  sez: {country: HOME_COUNTRY},
  overseas: {gstin: '', pinCode: ''},
};

/** Where the client is, which decides their tax and their choice of currency. */
export const LocationFields = () => {
  const {t} = useTranslation();
  const gstCategory = useFormSelector(form => form.values.gstCategory);
  const setValue = useFormSelector(form => form.setValue);

  function resetHiddenFields(category) {
    for (const [name, value] of Object.entries(HIDDEN_VALUES[category])) {
      setValue(name, value);
    }
  }

  return (
    <>
      <SegmentedField
        name="gstCategory"
        label={t('clients.fields.gstCategory')}
        hint={t('clients.hints.gstCategory')}
        options={GST_CATEGORIES.map(value => ({
          value,
          label: t(`clients.categories.${value}`),
        }))}
        onChange={resetHiddenFields}
      />
      {isOverseas({gstCategory}) && (
        <SelectField
          name="country"
          label={t('clients.fields.country')}
          options={COUNTRY_OPTIONS}
          onChange={country => setValue('currency', proposeCurrency(country))}
        />
      )}
      {isZeroRatedClient({gstCategory}) && (
        <SelectField
          name="currency"
          label={t('clients.fields.currency')}
          hint={t('clients.hints.currency')}
          options={CURRENCY_OPTIONS}
        />
      )}
    </>
  );
};
